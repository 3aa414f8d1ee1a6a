import { checkInFields, LEO, MIA } from '../test/builders.ts';
import { addingReaders, readerIdsOf, removingReaders } from './readers.ts';

test("a check-in's readers are told from its other fields", () => {
  expect(readerIdsOf(checkInFields({ readToEnd: true, ...addingReaders([MIA, LEO]) }))).toEqual([MIA, LEO]);
});

test('a removed reader is no longer listed', () => {
  expect(readerIdsOf({ ...addingReaders([MIA, LEO]), ...removingReaders([MIA]) })).toEqual([LEO]);
});
