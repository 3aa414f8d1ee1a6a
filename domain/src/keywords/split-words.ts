import { jaWordModel, Parser, thModel } from './budoux.cjs';
import { partition } from 'es-toolkit/array';
import { chineseWords } from './chinese-words.ts';

const CHINESE_OR_JAPANESE = /[\u3400-\u9FFF\u3041-\u30FAー々]+/g;
const KANA = /[\u3041-\u30FA]/;
const THAI = /[\u0E01-\u0E4E]+/g;
const SPACED_WORD = /[\p{L}\p{M}\p{N}'-]+/gu;

// The "'s" of "Mia's" and the "l'" of "l'orage" are words of their own, and never keywords.
const ATTACHED = /^(?:[cdjlmnst]|qu|un|(?:a|da|de|ne|que|su)ll)'|'(?:s|d|m|ll|re|ve)$/g;
// Japanese writes its particles and endings in a few hiragana each.
const JAPANESE_ENDING = /^[\u3041-\u3096]{1,2}$/;

/** The words of lower-case text in any mix of scripts, in no particular order. */
export function splitWords(text: string, stopWords: ReadonlySet<string>): string[] {
  const [japanese, chinese] = partition(text.match(CHINESE_OR_JAPANESE) ?? [], (clause) => KANA.test(clause));

  return [
    ...spacedWords(text.replace(CHINESE_OR_JAPANESE, ' ').replace(THAI, ' ')),
    ...chineseWords(chinese, stopWords),
    ...parsedWords(japanese, jaWordModel).filter((word) => !JAPANESE_ENDING.test(word)),
    ...parsedWords(text.match(THAI) ?? [], thModel),
  ];
}

function spacedWords(text: string): string[] {
  const words = text.replace(/['-]{2,}/g, ' ').match(SPACED_WORD) ?? [];
  return words.map((word) => word.replace(/^['-]|['-]$/g, '').replace(ATTACHED, '')).filter((word) => word.length > 1);
}

function parsedWords(clauses: readonly string[], model: ConstructorParameters<typeof Parser>[0]): string[] {
  if (clauses.length === 0) return [];

  const parser = new Parser(model);
  return clauses.flatMap((clause) => parser.parse(clause));
}
