import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

const LOOKS = {
  info: { Glyph: InfoIcon, color: 'text' },
  warning: { Glyph: WarningCircleIcon, color: 'accent' },
  danger: { Glyph: WarningCircleIcon, color: 'danger' },
} as const;

type Props = { tone?: keyof typeof LOOKS; action?: { label: string; onPress: () => void }; children: string };

export function Notice({ tone = 'info', action, children }: Props): ReactNode {
  const colors = useColors();
  const { Glyph, color } = LOOKS[tone];
  useAnnouncement(tone === 'info' ? undefined : children);

  return (
    <Column style={[styles.notice, action && styles.withAction, { backgroundColor: colors.sunken }]}>
      <Row gap="sm">
        <Glyph size={22} color={colors[color]} />
        <Text variant="caption" tone={color} style={styles.text}>
          {children}
        </Text>
      </Row>
      {action && <Button kind="quiet" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.field },
  withAction: { paddingBottom: 0 },
  text: { flex: 1 },
});
