import { joinWithAnd, plural } from '@journal/domain/text';
import { compact } from 'es-toolkit/array';
import type { Question } from '../../../ports/controls.ts';
import { formatMinutes } from '../../../ui/format.ts';
import { UNKNOWN_BOOK } from '../../../ui/labels.ts';
import type { BookTotals } from '../data/book-detail.ts';
import type { HistoryChoice } from '../data/delete-book.ts';

export function deleteQuestion(bookTitle: string, memberName: string, totals: BookTotals): Question<HistoryChoice> {
  const { checkInCount, excerptCount, totalMin } = totals;
  const title = `Delete “${bookTitle}” from ${memberName}’s shelf?`;
  const history = compact([
    checkInCount && plural(checkInCount, 'check-in'),
    excerptCount && plural(excerptCount, 'excerpt'),
  ]);
  if (history.length === 0) return { title, choices: [{ value: 'keep', label: 'Delete', destructive: true }] };

  return {
    title,
    message: `${memberName}’s history has ${joinWithAnd(history)} of it, which can go too or stay as “${UNKNOWN_BOOK}”. Nothing changes for anyone else.`,
    // Keeping the history comes last, which makes it the default.
    choices: [
      {
        value: 'delete',
        label: totalMin > 0 ? `Delete all (${formatMinutes(totalMin)})` : 'Delete all',
        destructive: true,
      },
      { value: 'keep', label: 'Delete the book only' },
    ],
  };
}
