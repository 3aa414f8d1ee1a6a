import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAINTS } from '../../ui/art/art-colors.ts';
import { useScheme } from '../../ui/art/use-scheme.ts';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';

const LONGEST_LARGE_HEADLINE = 40;

/** A page of the report, on plain paper or on a wash from the paint box. */
export function Page({ wash, children }: { wash?: 'sky' | 'wall'; children: ReactNode }): ReactNode {
  const scheme = useScheme(undefined);
  const paint = wash && PAINTS[wash][scheme];

  return <Card style={[styles.page, paint && { backgroundColor: paint, borderColor: paint }]}>{children}</Card>;
}

type WordsProps = { topic: string; headline: string; detail: string };

/** One stop for a screen reader. */
export function PageWords({ topic, headline, detail }: WordsProps): ReactNode {
  return (
    <Column gap="xs" accessible role="heading" aria-label={`${topic}: ${headline}, ${detail}`}>
      <Topic>{topic}</Topic>
      <Text variant={headline.length > LONGEST_LARGE_HEADLINE ? 'subheading' : 'title'} centered>
        {headline}
      </Text>
      <Text tone="muted" centered>
        {detail}
      </Text>
    </Column>
  );
}

export function Topic({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="accent" centered style={styles.topic}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.lg, paddingVertical: SPACE.xxl },
  topic: { letterSpacing: 1.2, textTransform: 'uppercase' },
});
