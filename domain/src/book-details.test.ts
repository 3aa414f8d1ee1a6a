import { withGapsFilled } from './book-details.ts';

const known = { title: 'Owl Babies', totalPages: 32, publisher: null, tags: ['Owls'] };

test('what a book lacked is filled in', () => {
  expect(withGapsFilled(known, { title: 'Owl Babies', publisher: 'Walker', tags: ['Night'] })).toMatchObject({
    publisher: 'Walker',
    tags: ['Owls', 'Night'],
  });
});

test('what a book had is not replaced', () => {
  expect(withGapsFilled(known, { title: 'OWL BABIES', totalPages: 24, tags: [] })).toMatchObject({
    title: 'Owl Babies',
    totalPages: 32,
    tags: ['Owls'],
  });
});

test('filling in never takes a book past its limit of tags', () => {
  const tags = Array.from({ length: 30 }, (_, index) => `tag ${index}`);

  expect(withGapsFilled(known, { title: 'Owl Babies', tags }).tags).toHaveLength(30);
});
