import { orderBy } from 'es-toolkit/array';
import { searchKey } from '../search-key.ts';
import { splitWords } from './split-words.ts';
import { stopWordsFor } from './stop-words.ts';

const KEYWORD_COUNT = 5;

// Digits, and Chinese numerals with the measure word after them: "3rd", "第三章".
const NUMBER = /\p{N}|^第?[零一二两兩三四五六七八九十百千万萬几幾半]+[个個只隻本页頁次遍天岁歲章点點年条條]?$/u;
const UNSPACED_NAME = /[\u3400-\u9FFF\u3041-\u30FAー\u0E01-\u0E4E]{2,}/g;

/**
 * The five most frequent words, in lower case and most frequent first, without stop-words, numbers or the family's
 * names. `language` is the phone's, such as "es" or "pt-BR".
 */
export function topKeywords(
  texts: readonly string[],
  familyNames: readonly string[],
  language: string = 'en',
): string[] {
  const stopWords = stopWordsFor(language);
  const names = new Set(familyNames.flatMap((name) => wordsOfName(searchKey(name))));
  const text = withoutUnspacedNames(normalise(texts.join('\n')), familyNames);

  const counts = new Map<string, number>();
  for (const word of splitWords(text, stopWords)) counts.set(word, (counts.get(word) ?? 0) + 1);
  for (const word of counts.keys()) {
    if (stopWords.has(word) || isContraction(word, stopWords) || NUMBER.test(word) || names.has(searchKey(word)))
      counts.delete(word);
  }
  foldPlurals(counts);

  // Ties are settled by the words alone, so that every phone of the family shows the same five.
  const ranked = orderBy(
    [...counts],
    [([, count]) => count, ([word]) => word.length > 1, ([word]) => word],
    ['desc', 'desc', 'asc'],
  );
  return ranked.slice(0, KEYWORD_COUNT).map(([word]) => word);
}

function normalise(text: string): string {
  return text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\uFE0F\u00AD]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** "Dont" and "didnt", typed without the apostrophe. */
function isContraction(word: string, stopWords: ReadonlySet<string>): boolean {
  return stopWords.has(word.replace(/nt$/, "n't"));
}

/** "Aunt Mary-Jo" is also written "Mary-Jo", "Mary", "Jo" and, without the apostrophe, "Jos". */
function wordsOfName(name: string): string[] {
  const words = name.match(/[\p{L}\p{M}'-]+/gu) ?? [];
  return words.flatMap((word) => [word, ...word.split(/['-]/)]).flatMap((word) => [word, `${word}s`]);
}

/** These go before the text is split, which would cut them in two. At home, 王小明 is 小明. */
function withoutUnspacedNames(text: string, familyNames: readonly string[]): string {
  const fullNames = normalise(familyNames.join(' ')).match(UNSPACED_NAME) ?? [];
  const givenNames = fullNames.filter((name) => /^[\u3400-\u9FFF]{3}$/.test(name)).map((name) => name.slice(1));
  return [...fullNames, ...givenNames].reduce((rest, name) => rest.replaceAll(name, ' '), text);
}

/** "Dragon" and "dragons" count as one word, spelled the more common way. */
function foldPlurals(counts: Map<string, number>): void {
  for (const [singular, count] of counts) {
    const pluralCount = counts.get(`${singular}s`);
    if (pluralCount === undefined) continue;

    const [kept, dropped] = pluralCount > count ? [`${singular}s`, singular] : [singular, `${singular}s`];
    counts.set(kept, count + pluralCount);
    counts.delete(dropped);
  }
}
