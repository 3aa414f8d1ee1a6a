import * as fc from 'fast-check';
import { addingReaders, removingReaders } from '../src/readers.ts';
import { deleteDocument, editDocument, putDocument } from '../src/sync/changes.ts';
import type { Fields, SyncedDocument } from '../src/sync/envelope.ts';
import { mergeDocuments } from '../src/sync/merge.ts';
import { checkInFields, DAD, LEO, MIA, newDocument, timeFields } from './builders.ts';

type Step = (copy: SyncedDocument, otherCopy: SyncedDocument) => SyncedDocument;

// Few clock readings and few values, so that ties are common.
const clockMs = fc.constantFrom(0, 1, 2, 10, 11, 20, 1_000);
const readers = fc.subarray([MIA, LEO, DAD]);

const checkInChanges = fc.oneof(
  fc
    .tuple(fc.constantFrom('2027-03-02T07:00Z', '2027-03-02T19:00Z'), fc.constantFrom(5, 20, 45))
    .map(([startAt, durationMin]) => timeFields(startAt, durationMin)),
  fc.constantFrom({ pageFrom: 1, pageTo: 9 }, { pageFrom: 30, pageTo: null }, { pageFrom: null, pageTo: 4 }),
  fc.record({ rating: fc.constantFrom(null, 1, 5), thoughts: fc.constantFrom(undefined, null, 'Again!', '再读') }),
  fc.record({ fromNewerApp: fc.constantFrom<unknown>(true, [1], { mood: 'sleepy' }) }),
  readers.map(addingReaders),
  readers.map(removingReaders),
);

const badgeFields = fc.record({
  memberId: fc.constant(MIA),
  code: fc.constant('STREAK_3'),
  earnedAt: fc.constantFrom('2027-03-01T19:00:00.000Z', '2027-03-02T19:00:00.000Z'),
});

/** What three phones hold after each created one document, and then changed it and heard from the others at random. */
function divergedCopies(type: string, fields: fc.Arbitrary<Fields>, changes: fc.Arbitrary<Fields>) {
  const created = fc.tuple(fields, clockMs).map(([initial, nowMs]) => newDocument(type, initial, nowMs));
  const edit = fc.tuple(changes, clockMs).map<Step>((change) => (copy) => editDocument(copy, ...change));
  const put = fc.tuple(fields, clockMs).map<Step>((change) => (copy) => putDocument(copy, copy, ...change));
  const remove = clockMs.map<Step>((nowMs) => (copy) => deleteDocument(copy, nowMs));
  const step = fc.oneof(
    { arbitrary: edit, weight: 12 },
    { arbitrary: fc.constant(mergeDocuments), weight: 4 },
    put,
    remove,
  );
  const phone = fc.constantFrom(0, 1, 2);

  return fc.tuple(fc.tuple(created, created, created), fc.array(fc.tuple(phone, step, phone))).map(([first, steps]) => {
    const copies: typeof first = [...first];
    for (const [ours, apply, theirs] of steps) copies[ours] = apply(copies[ours], copies[theirs]);
    return copies;
  });
}

export const divergedCheckIns = divergedCopies('checkin', checkInChanges.map(checkInFields), checkInChanges);
export const divergedBadges = divergedCopies('badge', badgeFields, badgeFields);
