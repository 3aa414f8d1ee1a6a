import type { SimpleFaker } from '@faker-js/faker';
import { addDays } from '@journal/domain/days';
import { badgeId, SHELF_STATUSES, shelfEntryId } from '@journal/domain/documents';
import type { Fields } from '@journal/domain/sync/envelope';
import { DAD, idNumbered, LEO, MIA, timeFields } from '../../domain/test/builders.ts';

/** A document as a person might fill it in. Each part is one field, or several that are valid only together. */
export type Sample = { id: string; fixedParts: Fields[]; editableParts: Fields[] };

const created = { createdAt: '2027-03-02T20:00:00.000Z' };

/** "sticker" and "mood" stand for what a newer app writes. */
export const TYPES = ['checkin', 'checkin', 'book', 'shelfEntry', 'plan', 'badge', 'sticker'];

export function sampleOf(type: string, random: SimpleFaker): Sample {
  const id = random.string.uuid();
  const memberId = random.helpers.arrayElement([MIA, LEO]);
  const upTo = (max: number) => random.number.int({ min: 1, max });
  const text = () => random.string.alpha(5) + random.helpers.arrayElement(['', ' 🦊', ' 晚安', ' "it’s"\\']);
  const orEmpty = (value: unknown) => (random.datatype.boolean(0.2) ? null : value);
  const day = addDays('2027-01-01', upTo(300));

  switch (type) {
    case 'checkin': {
      const pageFrom = upTo(200);
      const editableParts = [
        timeFields(`${day}T19:00Z`, upTo(90)),
        { pageFrom, pageTo: orEmpty(pageFrom + upTo(20)) },
        { thoughts: orEmpty(text()) },
        { mood: { name: text() } },
        ...[MIA, LEO, DAD].map((readerId) => ({ [`reader:${readerId}`]: random.datatype.boolean() })),
      ];
      return { id, fixedParts: [created], editableParts };
    }
    case 'book': {
      // The server refuses some of these titles.
      const title = random.helpers.arrayElement([text(), text(), text(), text(), '', `${text()}\0`]);
      return { id, fixedParts: [created], editableParts: [{ title }, { author: orEmpty(text()) }, { tags: [text()] }] };
    }
    case 'shelfEntry': {
      const bookId = idNumbered(upTo(2));
      const editableParts = [{ status: random.helpers.arrayElement(SHELF_STATUSES) }];
      return { id: shelfEntryId(memberId, bookId), fixedParts: [{ memberId }, { bookId }, created], editableParts };
    }
    case 'plan': {
      const editableParts = [{ startDate: day, endDate: addDays(day, upTo(30)) }, { dailyTargetMin: 5 + upTo(200) }];
      return { id, fixedParts: [{ memberId }, created], editableParts };
    }
    case 'badge': {
      const fixedParts = [{ memberId }, { code: 'STREAK_3' }, { earnedAt: `${day}T19:00:00.000Z` }];
      return { id: badgeId(memberId, 'STREAK_3'), fixedParts, editableParts: [] };
    }
    default:
      return { id, fixedParts: [], editableParts: [{ shape: text() }, { sizes: [upTo(99)] }] };
  }
}
