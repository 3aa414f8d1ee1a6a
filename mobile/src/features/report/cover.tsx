import type { Member } from '@journal/domain/documents';
import { plural } from '@journal/domain/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AnnualReport } from '../../store/annual-report.ts';
import { Avatar } from '../../ui/art/avatar.tsx';
import { CardBackground, cardPadding } from '../../ui/art/card-background.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT, RADIUS, SPACE, useColors, useIsDark } from '../../ui/theme.ts';

export function Cover({ member, year }: { member: Member; year: number }): ReactNode {
  const background = useIsDark() ? 'bedtime' : 'orchard';
  const { shadow } = useColors();
  const width = useWindowDimensions().width - 2 * SPACE.gutter;
  const [height, setHeight] = useState(0);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${member.name}’s year in books, ${year}`}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.cover, cardPadding(width), { boxShadow: `0 2px 10px ${shadow}` }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        <CardBackground background={background} width={width} height={height} />
      </View>
      <Column centered style={styles.words}>
        <Avatar avatarKey={member.avatarKey} size={72} />
        <Text variant="timer" tone="primary" style={styles.year}>
          {year}
        </Text>
        <Text variant="heading" centered>
          {member.name}’s year in books
        </Text>
      </Column>
    </View>
  );
}

/** The first line of the story. */
export function Totals({ name, report }: { name: string; report: AnnualReport }): ReactNode {
  const days = `on ${plural(report.readingDayCount, 'day')}`;

  return (
    <Column accessible gap="xs" style={styles.words}>
      <Text variant="excerpt" centered>
        Once upon a year, {name} read for
      </Text>
      <Text variant="title" tone="primary" centered style={styles.total}>
        {formatMinutes(report.totalMin)}
      </Text>
      <Text variant="excerpt" centered>
        {report.bookCount > 0 ? `${days}, from ${plural(report.bookCount, 'book')}.` : `${days}.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADIUS.card },
  picture: { borderRadius: RADIUS.card, overflow: 'hidden' },
  words: { padding: SPACE.lg },
  year: { fontFamily: FONT.serifBold },
  total: { fontSize: 40, lineHeight: 52 },
});
