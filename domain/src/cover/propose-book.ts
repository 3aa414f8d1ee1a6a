import { difference, uniq, uniqBy } from 'es-toolkit/array';
import { LIMITS } from '../limits.ts';
import { searchKey } from '../search-key.ts';
import { findBlurbs } from './blurbs.ts';
import { takeCredits, withoutLabels } from './credits.ts';
import { measureLines, textOf, type Cover, type CoverLine } from './lines.ts';
import { guessAuthors } from './names.ts';
import { findPublishers } from './publisher.ts';
import { findTitle } from './title.ts';
import { isInCapitals, isMinorWord, isSquareScript, toTitleCase, withoutAllCaps } from './words.ts';

/** A field is empty when the cover does not show it. */
export type BookProposal = { title: string; author: string; publisher: string };

const MOST_AUTHORS = 3;

/** Each rule sets aside the lines that it recognises. The title is the most prominent of what is left. */
export function proposeBookFromCover(cover: Cover): BookProposal {
  const lines = measureLines(cover);
  const publishers = findPublishers(lines);
  const aboutBook = difference(lines, [...findBlurbs(lines), ...publishers.map(({ line }) => line)]);

  const credits = takeCredits(inMainScript(aboutBook));
  const hasAuthor = credits.authors.length > 0;
  const title = findTitle(credits.rest, hasAuthor);
  const authors = hasAuthor ? credits.authors : guessAuthors(difference(credits.rest, title));

  const hasCapitals = title.some(({ text }) => isInCapitals(text));
  return {
    title: cutTo(hasCapitals ? toTitleCase(textOf(title)) : textOf(title), LIMITS.title),
    author: cutTo(uniq(authors).slice(0, MOST_AUTHORS).map(withoutAllCaps).join(', '), LIMITS.author),
    publisher: cutTo(withoutAllCaps(publishers[0]?.name ?? ''), LIMITS.publisher),
  };
}

/** What else the cover says, largest first and ready to go in a field: "BY TOM REED" is offered as "Tom Reed". */
export function otherCoverLines(cover: Cover, proposal: BookProposal): string[] {
  const proposed = new Set([proposal.title, proposal.author, proposal.publisher].map(searchKey));
  const texts = measureLines(cover)
    .sort((a, b) => b.typeSize - a.typeSize)
    .flatMap(({ text }) => withoutLabels(text))
    .map((text) => cutTo(withoutAllCaps(text), LIMITS.title))
    .filter((text) => text.length > 1 && !isMinorWord(text) && !proposed.has(searchKey(text)));
  return uniqBy(texts, searchKey);
}

/** A translation often shows the original title too, as decoration. */
function inMainScript(lines: CoverLine[]): CoverLine[] {
  const square = lines.filter((line) => isSquareScript(line.text));
  return square.length >= lines.length / 4 ? square : lines;
}

function cutTo(text: string, limit: number): string {
  return Array.from(text).slice(0, limit).join('').trim();
}
