import { plural } from '@journal/domain/text';
import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit/math';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { MODE_LABELS, UNKNOWN_BOOK } from '../../ui/labels.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { LIST_PROPS, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';
import { PeriodPicker } from './period-picker.tsx';
import { describePages, type LogRow } from './school-log.ts';
import { useSchoolLog } from './use-school-log.ts';

export function SchoolLogScreen(): ReactNode {
  const { name, period, setPeriod, rows, print, share } = useSchoolLog();
  const isEmpty = !rows?.length;

  const header = (
    <Column gap="md" style={styles.header}>
      <PeriodPicker period={period} onChange={setPeriod} />
      {!isEmpty && (
        <Column>
          <Text variant="heading" role="heading">
            {name} read {formatMinutes(sumBy(rows, ({ durationMin }) => durationMin))}
          </Text>
          <Text variant="caption" tone="muted">
            {plural(rows.length, 'check-in')}, with a line for you to sign
          </Text>
        </Column>
      )}
    </Column>
  );

  const footer = (
    <Row stacks gap="sm">
      <Button
        grow
        kind="secondary"
        label="Print"
        icon={PrinterIcon}
        onPress={print.run}
        busy={print.isRunning}
        disabled={isEmpty}
      />
      <Button grow label="Share" icon={ExportIcon} onPress={share.run} busy={share.isRunning} disabled={isEmpty} />
    </Row>
  );

  return (
    <Screen title="School log" body="list" footer={footer}>
      <FlashList
        {...LIST_PROPS}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LogLine row={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows && (
            <EmptyState
              art="plans"
              title="No reading on these days"
              message="Choose other days, or log a check-in first."
            />
          )
        }
      />
    </Screen>
  );
}

function LogLine({ row }: { row: LogRow }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  // On paper a column's heading says that these are pages.
  const pages = describePages(row).replace(/\d/, 'p. $&');
  const details = [format.relativeDay(row.day), pages, row.mode && MODE_LABELS[row.mode]];

  return (
    <Row accessible stacks gap="md" style={[styles.line, { borderColor: colors.sunken }]}>
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {row.title ?? UNKNOWN_BOOK}
        </Text>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text>{formatMinutes(row.durationMin)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  line: { paddingVertical: SPACE.sm, borderTopWidth: 1 },
});
