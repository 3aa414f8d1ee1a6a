import { readFileSync } from 'node:fs';
import CREDITS from './credits.json' with { type: 'json' };

const page = readFileSync(new URL('../../../../../docs/credits.md', import.meta.url), 'utf8');
const wordsOf = (text) => text.split(/\s+/);

test('the app shows every copyright notice in the docs', () => {
  const notices = page.match(/(?<=\| )Copyright \S[^|]*/g).map((cell) => cell.trim());

  expect(CREDITS.works.map(({ copyright }) => copyright)).toEqual(notices);
});

test('the app shows every licence in the docs, word for word', () => {
  const licences = [...page.matchAll(/```text\n(.*?)\n```/gs)].map(([, text]) => wordsOf(text));

  expect(CREDITS.licences.map(({ paragraphs }) => paragraphs.flatMap(wordsOf))).toEqual(licences);
});
