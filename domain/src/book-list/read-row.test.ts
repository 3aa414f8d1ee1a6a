import { readBookList } from './read-book-list.ts';

const read = (...lines) => readBookList(Buffer.from(lines.join('\n')));
const readCell = (heading, cell) => read(`Title\t${heading}`, `Zog\t${cell}`);
const bookWith = (heading, cell) => readCell(heading, cell).books[0];

const ZOG = { title: 'Zog', author: 'Ada Field', publisher: 'Acorn', isbn: '9780140328721' };

describe('an export of', () => {
  test('Goodreads has its status and its tags among its shelves', () => {
    const { books } = read(
      'Book Id,Title,Author,Author l-f,ISBN,ISBN13,Publisher,Number of Pages,Date Read,Bookshelves,Exclusive Shelf',
      '7,Zog,Ada Field,"Field, Ada","=""0140328726""","=""""",Acorn,32,2026/01/05,"did-not-finish, dragons",did-not-finish',
    );

    expect(books).toEqual([{ ...ZOG, totalPages: 32, tags: ['dragons'], status: 'paused' }]);
  });

  test('StoryGraph lists its authors, and has ids that are no ISBN', () => {
    const list = read(
      'Title,Authors,ISBN/UID,Read Status,Tags',
      'Zog,"Ada Field, Tom",B00EXAMPLE,currently-reading,"a, b"',
    );

    expect(list).toEqual({
      books: [{ title: 'Zog', author: 'Ada Field, Tom', tags: ['a', 'b'], status: 'reading' }],
      skipped: [],
      changed: [],
    });
  });

  test('LibraryThing shows by a date that a book was read', () => {
    const { books } = read(
      'Title\tPrimary Author\tPublication\tDate Read\tCollections\tISBN',
      'Zog\tField, Ada\tAcorn (2020), Paperback\t[2026-02-10]\tYour library\t[0140328726]',
    );

    expect(books).toEqual([{ ...ZOG, tags: [], status: 'finished' }]);
  });

  test('Libby has loans, which do not mean that a book was read', () => {
    const { books } = read(
      'title,author,publisher,isbn,activity',
      'Zog,Ada Field,Acorn,9780140328721,Returned',
      'Zog,Ada Field,Acorn,9780140328721,Borrowed',
    );

    expect(books).toEqual([{ ...ZOG, tags: [], status: 'want' }]);
  });

  test('the journal itself comes back with nothing changed', () => {
    const row = `'=1+1  Sums,"Field, Ada",Unknown,978-0-14-032872-1,32,"'@home, read, cats; dogs",paused`;
    const { books } = read('\uFEFFTitle,Author,Publisher,ISBN,Pages,Tags,Status,Reader', `${row},Mia`, `${row},Leo`);

    expect(books).toEqual([
      {
        title: '=1+1  Sums',
        author: 'Field, Ada',
        publisher: 'Unknown',
        isbn: ZOG.isbn,
        totalPages: 32,
        tags: ['@home', 'read', 'cats; dogs'],
        status: 'paused',
      },
    ]);
  });
});

test('an apostrophe that starts a title stays', () => {
  expect(read('Title', "'Twas the Night").books[0].title).toBe("'Twas the Night");
});

test('only one apostrophe is taken for a guard against formulas', () => {
  expect(read('Title', "''=' Means Equal").books[0].title).toBe("'=' Means Equal");
});

test('a title of 200 characters is kept whole', () => {
  expect(read('Title', '🦉'.repeat(200))).toMatchObject({ books: [{ title: '🦉'.repeat(200) }], changed: [] });
});

test('a longer title is shortened and reported', () => {
  const title = `${'🦉'.repeat(199)}…`;

  expect(read('Title', '🦉'.repeat(201))).toMatchObject({
    books: [{ title }],
    changed: [{ row: 2, title, reason: 'Its title was shortened to 200 characters.' }],
  });
});

test.each([
  ['Field, Ada', 'Ada Field'],
  ['Field, Ada May', 'Ada May Field'],
  ['Van Field, Ada M.', 'Ada M. Van Field'],
  ['Reed, Tom, Jr.', 'Tom Reed Jr.'],
  ['Tom Reed, Jr.', 'Tom Reed, Jr.'],
  ['Ada Field, Tom Reed', 'Ada Field, Tom Reed'],
  ['Ada Field, Tom Reed Jr.', 'Ada Field, Tom Reed Jr.'],
  ['林月, 王小雨', '林月, 王小雨'],
  ['n/a', undefined],
])('the author "%s" is %s', (cell, author) => {
  expect(bookWith('Author', cell).author).toBe(author);
});

test('an author may be in two columns', () => {
  expect(bookWith('Author last name\tAuthor first name', 'Field\tAda').author).toBe('Ada Field');
});

test.each([
  '140328726',
  "'0140328726",
  '9780140328721.0',
  '9,780,140,328,721',
  '9.780140328721E+12',
  '123, 0140328726 (pbk.)',
])('the ISBN is recovered from %s', (cell) => {
  expect(bookWith('ISBN', cell).isbn).toBe(ZOG.isbn);
});

test('the digits left of a rounded ISBN are not padded into another one', () => {
  expect(bookWith('ISBN', '9.780149E+12').isbn).toBeUndefined();
});

test.each([
  ['32 pages', 32],
  ['32,0', 32],
  ['３２页', 32],
  ['1,024', 1024],
  ['1.024', 1024],
  ['0', undefined],
  ['10-20', undefined],
])('the pages "%s" are %s', (cell, pages) => {
  expect(bookWith('Pages', cell).totalPages).toBe(pages);
});

test.each([
  ['Status', 'Want-to-Read', 'want'],
  ['Status', 'Leído', 'finished'],
  ['Status', 'DNF', 'paused'],
  ['状态', '在读', 'reading'],
  ['Collections', 'Your library, Currently reading', 'reading'],
  ['Read?', '✔️', 'finished'],
  ['Read?', 'no', 'want'],
])('%s "%s" is %s', (heading, cell, status) => {
  expect(bookWith(heading, cell).status).toBe(status);
});

test.each([
  ['ISBN', '9.78014E+12', 'Its ISBN is not valid, and was left out.'],
  ['Pages', '99999', 'Its number of pages is unclear, and was left out.'],
  ['Status', 'lent out', 'Its status “lent out” was taken as “want to read”.'],
  ['Publisher', 'Ã‰cole', 'A garbled publisher was left out.'],
  ['Tags', Array.from({ length: 31 }, (_, index) => `t${index}`).join(), 'Only its first 30 tags were kept.'],
])('a book is kept, with a report, when its %s cannot be taken', (heading, cell, reason) => {
  expect(readCell(heading, cell).changed).toEqual([{ row: 2, title: 'Zog', reason }]);
});
