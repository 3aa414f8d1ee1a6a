import type { Excerpt } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import type { ShelfBook } from '../../store/shelf.ts';
import { OpeningQuote } from '../../ui/opening-quote.tsx';
import { CardText, useCardLook } from './card-look.tsx';
import { typesetExcerpt } from './typeset-excerpt.ts';

type Props = { excerpt: Excerpt; book: ShelfBook | null; name: string | null };

/** The note stays off the card: it is the family's own, and may name the child. */
export function ExcerptCard({ excerpt, book, name }: Props): ReactNode {
  const { unit, colors } = useCardLook();
  const { text, size, isCentred } = typesetExcerpt(excerpt.text);
  const credits = [book?.author, excerpt.page && `page ${excerpt.page}`, name && `kept by ${name}`].filter(Boolean);

  return (
    <>
      <OpeningQuote size={24 * unit} color={colors.accent} />
      <CardText
        size={size}
        font="serif"
        leading={1.5}
        style={[{ marginBottom: 6 * unit }, !isCentred && { textAlign: 'auto' }]}
      >
        {text}
      </CardText>
      {book && (
        <CardText size={12} font="bold" tone="primary" numberOfLines={2}>
          {book.title}
        </CardText>
      )}
      {credits.length > 0 && (
        <CardText size={10} tone="muted">
          {credits.join(' · ')}
        </CardText>
      )}
    </>
  );
}
