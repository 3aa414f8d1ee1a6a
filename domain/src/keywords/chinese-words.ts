import { Parser, zhHansModel, zhHantModel } from './budoux.cjs';
import { compact, uniq } from 'es-toolkit/array';

// Pronouns, particles and adverbs that are hardly ever part of a longer word.
const GRAMMAR = /[的了很最又也再都她他它我你们們这這那是吗嗎呢吧啊]/;
const TRADITIONAL = /[這們個說讀書歡愛覺問講為麼會來時裡]/;
const LONGEST_WORD = 5;

/** Each likely word of two characters or more, and how often the family has written it. */
type Vocabulary = Map<string, number>;
type Match = { word: string; start: number; uses: number };

/**
 * The words of clauses written in Chinese characters.
 *
 * A dictionary would not fit in the app. BudouX is small, but it was made to break lines, and one word comes out of it
 * as 恐龙 here and 爱恐龙 there. So it only suggests words, and where two overlap, the more often written one wins.
 */
export function chineseWords(clauses: readonly string[], stopWords: ReadonlySet<string>): string[] {
  if (clauses.length === 0) return [];

  const vocabulary = learnVocabulary(uniq(clauses), stopWords);
  return clauses.flatMap((clause) => splitClause(clause, vocabulary));
}

function learnVocabulary(clauses: readonly string[], stopWords: ReadonlySet<string>): Vocabulary {
  const simplified = new Parser(zhHansModel);
  const traditional = new Parser(zhHantModel);
  const parsed = clauses.map((clause) =>
    (TRADITIONAL.test(clause) ? traditional : simplified).parse(clause).flatMap((piece) => piece.split(GRAMMAR)),
  );

  const likely = new Set([...stopWords, ...parsed.flat().map((piece) => withoutStopEnds(piece, stopWords))]);
  const doubtful = parsed.flatMap((pieces) => [...pieces, ...rejoined(pieces, stopWords)]);
  const vocabulary = new Map([...likely, ...doubtful].map((word) => [word, 0]));
  for (const { word } of clauses.flatMap((clause) => matchesIn(clause, vocabulary))) {
    vocabulary.set(word, (vocabulary.get(word) ?? 0) + 1);
  }

  return new Map([...vocabulary].filter(([word, uses]) => likely.has(word) || uses > 1));
}

/** 真可爱 is likely to be 真 and 可爱. */
function withoutStopEnds(piece: string, stopWords: ReadonlySet<string>): string {
  if (piece.length <= 2) return piece;
  if (stopWords.has(piece.slice(0, 1))) return piece.slice(1);
  return stopWords.has(piece.slice(-1)) ? piece.slice(0, -1) : piece;
}

/** A lone character may be part of the word beside it: 毛 and 毛虫. */
function rejoined(pieces: readonly string[], stopWords: ReadonlySet<string>): string[] {
  return pieces.flatMap((piece, index) => {
    const next = pieces[index + 1] ?? '';
    const hasLoneCharacter = piece.length === 1 || next.length === 1;
    return hasLoneCharacter && !stopWords.has(piece) && !stopWords.has(next) ? piece + next : [];
  });
}

function matchesIn(clause: string, vocabulary: Vocabulary): Match[] {
  const matches: Match[] = [];
  for (let length = 2; length <= LONGEST_WORD; length++) {
    for (let start = 0; start + length <= clause.length; start++) {
      const word = clause.slice(start, start + length);
      const uses = vocabulary.get(word);
      if (uses !== undefined) matches.push({ word, start, uses });
    }
  }
  return matches;
}

/** Characters that no word takes are words of their own, as 猫 is. */
function splitClause(clause: string, vocabulary: Vocabulary): string[] {
  const matches = matchesIn(clause, vocabulary).sort((a, b) => b.uses - a.uses || b.word.length - a.word.length);
  const untaken = clause.split('');
  const words: string[] = [];

  for (const { word, start } of matches) {
    if (untaken.slice(start, start + word.length).includes('')) continue;
    untaken.fill('', start, start + word.length);
    words.push(word);
  }
  return [...words, ...compact(untaken)];
}
