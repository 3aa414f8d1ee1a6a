import { dayAt } from '@journal/domain/days';
import { compact } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services.ts';
import type { ExcerptEntry } from '../store/excerpts.ts';
import { BookCover } from './book-cover.tsx';
import { IconButton } from './button.tsx';
import { TouchableCard } from './card.tsx';
import { UNKNOWN_BOOK } from './labels.ts';
import { Column, Row } from './layout.tsx';
import { OpeningQuote } from './opening-quote.tsx';
import { Text } from './text.tsx';
import { SPACE, TOUCH, useColors } from './theme.ts';
import { useFormat } from './use-format.ts';

type Props = { entry: ExcerptEntry; /** On the book's own screen. */ hidesBook?: boolean };

/** The card opens the whole excerpt for editing, and the button in its corner shares it. */
export const ExcerptCard = memo(function ExcerptCard({ entry: { excerpt, book }, hidesBook }: Props): ReactNode {
  const { id, memberId, text, note, page } = excerpt;
  const { clock } = useServices();
  const colors = useColors();
  const router = useRouter();

  const title = excerpt.bookId && !hidesBook ? (book?.title ?? UNKNOWN_BOOK) : undefined;
  const savedOn = useFormat().relativeDay(dayAt(Date.parse(excerpt.createdAt), clock.zone));
  const details = page ? [`Page ${page}`, savedOn] : [savedOn];

  return (
    <View>
      <TouchableCard
        label={compact([text, note, title, ...details]).join(', ')}
        onPress={() => router.navigate({ pathname: '/excerpt', params: { id } })}
        style={styles.card}
      >
        <Column gap="xs">
          <OpeningQuote size={24} color={colors.accent} />
          <Text variant="excerpt" numberOfLines={9}>
            {text}
          </Text>
        </Column>
        {note && (
          <View style={[styles.note, { borderColor: colors.honey }]}>
            <Text variant="caption" tone="muted" numberOfLines={4}>
              {note}
            </Text>
          </View>
        )}
        <Row gap="md" style={styles.source}>
          {title && <BookCover book={book} width={30} />}
          <Column grow>
            {title && (
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
            )}
            <Text variant="caption" tone="muted">
              {details.join(' · ')}
            </Text>
          </Column>
        </Row>
      </TouchableCard>

      {/* Over the card and not in it, or a screen reader could not reach it. */}
      <View style={styles.share}>
        <IconButton
          label="Share this excerpt"
          icon={ExportIcon}
          onPress={() => router.navigate({ pathname: '/share', params: { source: 'excerpt', memberId, id } })}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  note: { paddingStart: SPACE.md, borderStartWidth: 2 },
  source: { minHeight: TOUCH.adult, paddingEnd: TOUCH.adult - SPACE.sm },
  share: { position: 'absolute', bottom: SPACE.md, end: SPACE.sm },
});
