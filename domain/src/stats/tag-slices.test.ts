import { tagSlices } from './tag-slices.ts';

function book(minutes, ...tags) {
  return { minutes, tags };
}

function minutesOf(slices) {
  return Object.fromEntries(slices.map(({ name, minutes }) => [name, minutes]));
}

test('a book’s minutes are split evenly among its tags', () => {
  const slices = tagSlices([book(30, 'animals', 'funny'), book(10, 'animals')], 40);

  expect(minutesOf(slices)).toEqual({ animals: 25, funny: 15 });
});

test('books with no tag and unknown books share the Untagged slice', () => {
  const slices = tagSlices([book(10, 'funny'), book(20)], 35);

  expect(minutesOf(slices)).toEqual({ funny: 10, Untagged: 25 });
});

test('a tag is the same in any case', () => {
  const slices = tagSlices([book(20, 'Animals'), book(10, 'animals')], 30);

  expect(minutesOf(slices)).toEqual({ Animals: 30 });
});

test('past five tags, the smallest are gathered into one slice', () => {
  const books = ['a', 'b', 'c', 'd', 'e', 'f'].map((tag, index) => book(index + 1, tag));

  expect(minutesOf(tagSlices(books, 21))).toEqual({ f: 6, e: 5, d: 4, c: 3, 'Other tags': 3 });
});

test('three equal slices still add up to 100 percent', () => {
  const slices = tagSlices([book(20, 'a', 'b', 'c')], 20);

  expect(slices.map(({ percent }) => percent)).toEqual([34, 33, 33]);
});

test('no reading gives no slices', () => {
  expect(tagSlices([], 0)).toEqual([]);
});
