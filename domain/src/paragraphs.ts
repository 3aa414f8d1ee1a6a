import { median } from 'es-toolkit/math';

export type Frame = { left: number; top: number; width: number; height: number };
export type RecognisedLine = { text: string; frame?: Frame };
export type RecognisedBlock = { lines: readonly RecognisedLine[] };

// Chinese and Japanese, with their punctuation. Korean puts spaces between its words.
const UNSPACED = /[\p{sc=Han}\u3000-\u30FF\uFF00-\uFF9F]/u;
const SENTENCE_END = /[.!?…:。！？：।]["'’”»)）」』]{0,3}$/;
const UNSPACED_DASH = /\S[-‐—]$/;
// A typesetter breaks a compound only at a hyphen that it already has: "merry-go-" and "round".
const COMPOUND = /[-‐].*[-‐]|^(?:twen|thir|for|fif|six|seven|eigh|nine)ty-|^(?:well|half)-|^(.{3,})-\1\b/i;

/** In line heights. */
const INDENT = 0.7;
const EXTRA_LEADING = 0.6;

/** The text of a photographed page, with an empty line between paragraphs. Empty when nothing was recognised. */
export function toParagraphs(blocks: readonly RecognisedBlock[]): string {
  const paragraphs: string[][] = [];

  for (const lines of blocks.flatMap(paragraphsOfBlock)) {
    const previous = paragraphs.at(-1);
    if (previous && continuesSentence(previous, lines)) previous.push(...lines);
    else paragraphs.push(lines);
  }

  return paragraphs.map(joinLines).join('\n\n');
}

/** Lines as one run of text: a word broken at a line's end is mended, and Chinese joins without spaces. */
export function joinLines(lines: readonly string[]): string {
  return lines.map((line, index) => withEnding(line, lines[index + 1])).join('');
}

function withEnding(line: string, next: string | undefined): string {
  if (next === undefined) return line;
  if (endsInBrokenWord(line, next)) return line.slice(0, -1);
  if (UNSPACED_DASH.test(line) || UNSPACED.test(line.slice(-2) + next.slice(0, 2))) return line;
  return `${line} `;
}

function endsInBrokenWord(line: string, next: string): boolean {
  const start = line.slice(line.lastIndexOf(' ') + 1);
  const [end = ''] = next.split(' ', 1);
  if (!/\p{L}[-‐\u00AD]$/u.test(start) || COMPOUND.test(start + end)) return false;

  const isInCapitals = start === start.toUpperCase();
  return startsInLowerCase(end) !== isInCapitals;
}

function startsInLowerCase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

/** Recognition starts a new block wherever lines are far apart, as in picture books, even in mid-sentence. */
function continuesSentence(before: readonly string[], after: readonly string[]): boolean {
  const last = before.at(-1) ?? '';
  const [first = ''] = after;
  if (SENTENCE_END.test(last)) return false;
  if (/[,;，、；-]$/.test(last) || startsInLowerCase(first)) return true;
  // Chinese has no capitals to tell by, but a heading is shorter than the line under it.
  return UNSPACED.test(last) && UNSPACED.test(first) && last.length >= first.length;
}

function paragraphsOfBlock(block: RecognisedBlock): string[][] {
  const lines = block.lines
    .map((line) => ({ ...line, text: line.text.replace(/\s+/g, ' ').trim() }))
    .filter((line) => line.text !== '');
  const usualStep = usualLineStep(lines);
  const paragraphs: string[][] = [];

  lines.forEach((line, index) => {
    const above = lines[index - 1];
    if (!above || startsParagraph(line, above, usualStep)) paragraphs.push([]);
    paragraphs.at(-1)?.push(line.text);
  });

  return paragraphs;
}

function usualLineStep(lines: readonly RecognisedLine[]): number {
  const tops = lines.flatMap(({ frame }) => frame?.top ?? []);
  return median(tops.slice(1).map((top, index) => top - (tops[index] ?? top)));
}

/** After a full stop, a line that is indented, set lower than usual or under a short line starts a paragraph. */
function startsParagraph({ frame }: RecognisedLine, above: RecognisedLine, usualStep: number): boolean {
  if (!frame || !above.frame || !SENTENCE_END.test(above.text)) return false;

  const isIndented = frame.left - above.frame.left > INDENT * frame.height;
  const isSetLower = frame.top - above.frame.top > usualStep + EXTRA_LEADING * frame.height;
  const isUnderShortLine = above.frame.width < frame.width / 2;
  return isIndented || isSetLower || isUnderShortLine;
}
