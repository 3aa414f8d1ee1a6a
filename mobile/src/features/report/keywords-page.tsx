import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../../journal/queries.ts';
import { useServices } from '../../services.ts';
import { readKeywords } from '../../store/keywords.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { seriesColor } from '../../ui/palette.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { Page, Topic } from './page.tsx';

const LARGEST_FONT_SIZE = 42;
const FONT_SIZE_STEP = 5;

/** It reads its own words, once the rest of the report is drawn. */
export function KeywordsPage({ memberId, year }: { memberId: string; year: number }): ReactNode {
  const { clock, locale } = useServices();
  const { language } = locale();
  const keywords = useJournalQuery(['keywords', memberId, year, language], (db) =>
    readKeywords(db, memberId, year, { language, zone: clock.zone }),
  );
  if (!keywords) return null;

  return (
    <Page>
      <Column gap="md" accessible>
        <Topic>Words of the year</Topic>
        {keywords.length > 0 ? (
          <WordCloud words={keywords} />
        ) : (
          <Text tone="muted" centered>
            Add a thought to a check-in or a note to an excerpt, and your favourite words gather here.
          </Text>
        )}
      </Column>
    </Page>
  );
}

function WordCloud({ words }: { words: string[] }): ReactNode {
  const colors = useColors();

  return (
    <Row wrap centered style={styles.cloud}>
      {words.map((word, rank) => {
        const fontSize = LARGEST_FONT_SIZE - rank * FONT_SIZE_STEP;
        const look = { fontSize, lineHeight: 1.35 * fontSize, color: seriesColor(colors, rank) };
        return (
          <Text key={word} variant="title" centered style={[styles.word, look]}>
            {word}
          </Text>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cloud: { alignItems: 'baseline', columnGap: SPACE.lg },
  word: { maxWidth: '100%' },
});
