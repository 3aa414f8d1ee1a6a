import { mimeTypeOf, safeFileName } from './file-name.ts';

test.each(['Zoë’s reading log.pdf', '小明 2027.png'])('%s is a good name already', (name) => {
  expect(safeFileName(name)).toBe(name);
});

test('a name cannot lead to another folder', () => {
  expect(safeFileName('../../Mia/Leo.pdf')).toBe('Mia Leo.pdf');
});

test('signs that mean something in a uri or to another computer are left out', () => {
  expect(safeFileName('Mia #1: 100%?\n.pdf')).toBe('Mia 1 100.pdf');
});

test('a name with nothing left of it gets the app’s', () => {
  expect(safeFileName('???.png')).toBe('Reading Journal.png');
});

test('a long name is cut between characters, short of 255 bytes', () => {
  expect(safeFileName(`${'📚'.repeat(200)}.png`)).toBe(`${'📚'.repeat(60)}.png`);
});

test('a file’s type comes from its extension, whatever else is in its uri', () => {
  expect(mimeTypeOf('file:///cache/Mia%E2%80%99s%20log.pdf')).toBe('application/pdf');
});
