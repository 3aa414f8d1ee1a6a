import * as fc from 'fast-check';
import Papa from 'papaparse';
import { bookSchema, SHELF_STATUSES } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { readBookList } from './read-book-list.ts';

const read = (...lines) => readBookList(Buffer.from(lines.join('\n')));
const titles = (...lines) => read(...lines).books.map((book) => book.title);

describe('a list gives the same books', () => {
  const clean = 'Title,Author\nL’été,René Dupré\nZog,\n';

  test.each([
    ['with semicolons', clean.replaceAll(',', ';')],
    ['with tabs', clean.replaceAll(',', '\t')],
    ['with bars', clean.replaceAll(',', ' | ')],
    ['with Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['with mixed line ends', clean.replace('\n', '\r')],
    ['with a byte-order mark', `\uFEFF${clean}`],
    ['with a header in capitals', clean.replace('Title,Author', ' BOOK_TITLE ,AUTHOR:')],
    ['with empty rows', clean.replaceAll('\n', '\n,\n\n')],
    ['with a title above the header', `Books\nMia's list; summer; 2027\n\n${clean}`],
    ['with a space before a quoted cell', clean.replace('René Dupré', ' "René Dupré"')],
    ['in UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['in Windows-1252', Buffer.from(clean.replace('’', '\x92'), 'latin1')],
  ])('%s', (_form, file) => {
    expect(readBookList(Buffer.from(file))).toEqual({
      books: [
        { title: 'L’été', author: 'René Dupré', tags: [], status: 'want' },
        { title: 'Zog', tags: [], status: 'want' },
      ],
      skipped: [],
      changed: [],
    });
  });
});

describe('rows', () => {
  test('of a single column may hold commas', () => {
    expect(titles('Title', 'Run, Otter, Run', '"Hush, Owl"')).toEqual(['Run, Otter, Run', 'Hush, Owl']);
  });

  test('are not swallowed by a title that starts with a quotation', () => {
    expect(titles('Title,Author', '"Quiet!" Said the Owl,"Field, Ada"', 'Zog,"Reed, Tom"')).toEqual([
      '"Quiet!" Said the Owl',
      'Zog',
    ]);
  });

  test('are not swallowed by a quotation mark that never closes', () => {
    expect(titles('Title\tPages', '"Tis Winter\t32', 'Zog\t40')).toEqual(['"Tis Winter', 'Zog']);
  });

  test('are not made from the lines of a review', () => {
    expect(titles('Title,Review', 'Zog,"So ""good"".', 'Again, please"')).toEqual(['Zog']);
  });

  test.each([
    [',Ada Field', 'It has no title.'],
    ['#NAME?,Ada Field', 'It has no title.'],
    ['ZOG,tom  reed', 'It is the same book as row 2.'],
    ['Title,Author', 'It repeats the column names.'],
    ['Total,', 'It is not a book.'],
    ['-----,', 'It is not a book.'],
    ['Hush, Owl,Ada Field', expect.stringContaining('more cells than there are columns')],
  ])('like "%s" are skipped, with their number and the reason', (row, reason) => {
    expect(read('Title,Author', 'Zog,Tom Reed', '', row).skipped).toMatchObject([{ row: 4, reason }]);
  });

  test.each([
    'BrontÃ«',
    'Donâ€™t',
    'Bront\uFFFD',
    'Ð¡Íõ×Ó',
    'Êîëîáîê',
    'Stanis³aw',
    'LŽon',
    'DonÕt',
    'Bront‘',
    '‚®‚è',
    '???',
  ])('with garbled text such as %s are skipped', (title) => {
    expect(read('Title', 'Zog', title).skipped).toEqual([{ row: 3, reason: expect.stringContaining('CSV UTF-8') }]);
  });

  test.each(['¿Él?', '«Ça»', 'IRMÃ E MÃE', 'Žofka', 'Hääyö', 'Größe', '小王子', 'What?? No!', '13½'])(
    'with %s are not garbled',
    (title) => {
      expect(titles('Title', title)).toEqual([title]);
    },
  );
});

describe('duplicates', () => {
  test('are found by either form of their ISBN', () => {
    expect(titles('Title,ISBN', 'Zog,0-7434-1926-X', 'Zog (Board Book),9780743419260')).toEqual(['Zog']);
  });

  test('are not made by a ruined ISBN', () => {
    expect(titles('Title,ISBN', 'Zog,9.78014E+12', 'Heidi,9.78014E+12')).toEqual(['Zog', 'Heidi']);
  });

  test('add what the first row lacks', () => {
    expect(read('Title,Pages,Tags,Status', 'Zog,32,dragons,', 'Zog,40,funny,read').books).toEqual([
      { title: 'Zog', totalPages: 32, tags: ['dragons', 'funny'], status: 'finished' },
    ]);
  });
});

describe('the problem is named', () => {
  test.each([
    ['no title column', 'Name;Author;Pages\nZog;Tom Reed;32', 'no title column, only “Name”, “Author” and “Pages”'],
    ['a header in another character set', Buffer.from('cae9c3fb2cd7f7d5df', 'hex'), 'CSV UTF-8'],
    ['titles in another character set', Buffer.from('Title\nNi\x96o\nL\x8Eon', 'latin1'), 'CSV UTF-8'],
    ['only a header', 'Title,Author\n', 'no books'],
    ['no usable row', 'Title,Author\n,Tom Reed', 'Row 2: It has no title.'],
    ['nothing in it', '\n\n', 'empty'],
    ['too many rows', `Title\n${'Zog\n'.repeat(50_001)}`, 'up to 50,000 rows'],
    ['too many bytes', Buffer.alloc(LIMITS.bookListBytes + 1), 'up to 20 MB'],
  ])('for a list with %s', (_kind, file, words) => {
    expect(readBookList(Buffer.from(file))).toEqual({ problem: expect.stringContaining(words) });
  });

  test.each([
    ['an .xlsx', 'PK\x03\x04\x14\0', 'workbook'],
    ['an .xls', '\xD0\xCF\x11\xE0\xA1\xB1', 'workbook'],
    ['a JPEG', '\xFF\xD8\xFF\xE0', 'photo'],
    ['a PNG', '\x89PNG\r\n\x1A\n', 'photo'],
    ['a HEIC', '\0\0\0\x18ftypheic', 'photo'],
    ['a PDF', '%PDF-1.7', 'PDF'],
    ['JSON', '[{"title": "Zog"}]', 'not a table'],
    ['other binary data', '\x1F\x8B\x08\0\0\0', 'cannot be read as text'],
  ])('for %s', (_kind, start, words) => {
    expect(readBookList(Buffer.from(start, 'latin1'))).toEqual({ problem: expect.stringContaining(words) });
  });
});

describe('whatever the file holds', () => {
  const header = ['Title', 'Author', 'Publisher', 'ISBN', 'Pages', 'Tags', 'Status'];
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      '"',
      ',',
      '\t',
      '\n',
      '\r',
      '\0',
      "'=",
      '="',
      ' ',
      'Zog',
      '32',
      '074341926X',
      'read',
      '🦉'.repeat(201),
    ),
  );
  const text = fc.array(piece, { maxLength: 3 }).map((pieces) => pieces.join(''));
  const canBeSaved = (book) =>
    SHELF_STATUSES.includes(book.status) &&
    bookSchema.safeParse({ ...book, createdAt: '2027-03-02T19:00:00Z' }).success;

  test('the reader gives a problem or books that can be saved', () => {
    const start = fc.constantFrom('', `${header.join('\t')}\n`, `${header.join()}\n`, `${header.join()},Reader\n`);
    const chunks = fc.array(fc.oneof({ arbitrary: text, weight: 9 }, { arbitrary: fc.uint8Array(), weight: 1 }));

    fc.assert(
      fc.property(start, chunks, (first, rest) => {
        const result = readBookList(Buffer.concat([first, ...rest].map((chunk) => Buffer.from(chunk))));
        expect('problem' in result || result.books.every(canBeSaved)).toBe(true);
      }),
      { seed: 8, numRuns: 2_000 },
    );
  });

  test('every row is a book or is skipped', () => {
    const rows = fc.array(fc.array(text, { minLength: header.length, maxLength: header.length }));

    fc.assert(
      fc.property(rows, (cells) => {
        const { books, skipped } = read(
          Papa.unparse([header, ['Zog'.repeat(60)], ...cells].map((row, id) => [id, ...row])),
        );
        expect(books.length + skipped.length).toBe(cells.length + 1);
      }),
      { seed: 8, numRuns: 500 },
    );
  });

  test.each(['"', '"a', '" ', '",', '"\n', ' ', '\r', '1'])('a megabyte of %j is read to its end', (unit) => {
    const result = read('Title,ISBN,Pages', 'Zog', unit.repeat(1_000_000 / unit.length));

    expect(result.problem ?? result.books[0].title).toMatch(/^Zog$|50,000 rows/);
  });
});
