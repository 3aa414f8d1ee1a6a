import { spanFrom } from '@journal/domain/check-in/span';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aCheckIn, dad, leo, mia } from '../../../../test/journal.ts';
import { overlappingReaderIds } from './overlaps.ts';

/** Mia and Dad read from 19:20 to 19:40 UTC. */
async function whoOverlaps(checkIn, exceptSittingId?) {
  const { store } = await miasEditor([checkIn]);
  const span = spanFrom(Date.parse('2027-03-01T19:20Z'), 20);
  return overlappingReaderIds(store.db, { readerIds: [mia.id, dad.id], span, exceptSittingId });
}

test('a co-reader’s check-in overlaps', async () => {
  expect(await whoOverlaps(aCheckIn({ readers: [leo, dad], start: '2027-03-01T19:01' }))).toEqual([dad.id]);
});

test.each(['19:00', '19:40'])('20 minutes from %s only touch', async (time) => {
  expect(await whoOverlaps(aCheckIn({ start: `2027-03-01T${time}` }))).toEqual([]);
});

test('a check-in from a zone where it was the next day overlaps', async () => {
  expect(await whoOverlaps(aCheckIn({ start: '2027-03-02T03:30', utcOffsetMin: 480 }))).toEqual([mia.id]);
});

test('a check-in that is being edited does not overlap itself', async () => {
  const checkIn = aCheckIn({ start: '2027-03-01T19:20' });
  expect(await whoOverlaps(checkIn, checkIn.id)).toEqual([]);
});
