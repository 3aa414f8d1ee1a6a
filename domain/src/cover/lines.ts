import { sumBy } from 'es-toolkit/math';
import { joinLines, type Frame, type RecognisedLine } from '../paragraphs.ts';
import { cleanText } from '../text.ts';
import { countLetters, isSquareScript } from './words.ts';

export type Cover = { width: number; height: number; lines: readonly RecognisedLine[] };

/** `typeSize` is roughly the height of its letters, in the photo's pixels. `isAssumed` means that it came without a frame. */
export type CoverLine = Frame & { text: string; typeSize: number; isAssumed: boolean };

// No cover has more. A page of small print has, and comparing all its lines would keep the user waiting.
const MOST_LINES = 120;
const LATIN_LETTER_WIDTH = 0.5;

/** The cover's lines, tidied and measured. */
export function measureLines(cover: Cover): CoverLine[] {
  return cover.lines
    .map((line) => ({ ...line, text: tidy(line.text) }))
    .filter(({ text }) => countLetters(text) > 0 || /[\d&]/.test(text))
    .slice(0, MOST_LINES)
    .map(({ text, frame }, index) => {
      const { left, top, width, height } = frame ?? assumedFrame(cover, index);
      return { text, left, top, width, height, typeSize: frame ? typeSizeOf(text, frame) : height, isAssumed: !frame };
    });
}

function tidy(text: string): string {
  return cleanText(text)
    .replace(/[★☆*|®™©_]/g, ' ')
    .replace(/([,.])(?=[A-Z][a-zA-Z])/g, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Lines without a frame are taken for small print, one under another in the order they were read. */
function assumedFrame(cover: Cover, index: number): Frame {
  const height = cover.height / MOST_LINES;
  return { left: 0, top: index * height, width: cover.width, height };
}

/** The frame of a slanted or curved line is far taller than its letters, so the room that each letter has counts too. */
function typeSizeOf(text: string, { width, height }: Frame): number {
  const length = sumBy(Array.from(text), (character) => (isSquareScript(character) ? 1 : LATIN_LETTER_WIDTH));
  return Math.min(height, Math.sqrt((width * height) / length));
}

/** The distance between the nearest edges of two frames. */
export function gapBetween(a: Frame, b: Frame): number {
  const across = Math.max(0, a.left - (b.left + b.width), b.left - (a.left + a.width));
  const down = Math.max(0, a.top - (b.top + b.height), b.top - (a.top + a.height));
  return Math.hypot(across, down);
}

export function textOf(lines: readonly CoverLine[]): string {
  return joinLines(inReadingOrder(lines).map((line) => line.text));
}

export function inReadingOrder(lines: readonly CoverLine[]): CoverLine[] {
  return [...lines].sort(byReadingOrder);
}

function byReadingOrder(a: CoverLine, b: CoverLine): number {
  const across = a.left + a.width / 2 - (b.left + b.width / 2);
  const down = a.top + a.height / 2 - (b.top + b.height / 2);
  const areSideBySide =
    Math.abs(across) > 0.4 * (a.width + b.width) && Math.abs(down) < Math.max(a.height, b.height) / 2;
  if (!areSideBySide) return down;
  return isColumn(a) && isColumn(b) ? -across : across;
}

/** Chinese and Japanese may run downwards, in columns that are read from the right. */
function isColumn(line: CoverLine): boolean {
  return isSquareScript(line.text) && line.height > 1.5 * line.width;
}

export function largestTypeSize(lines: readonly CoverLine[]): number {
  return Math.max(...lines.map((line) => line.typeSize));
}

/** Too small to be the title. Without frames, only the first line is given the benefit of the doubt. */
export function isSmallPrint(line: CoverLine, lines: readonly CoverLine[]): boolean {
  return line.isAssumed ? line !== lines[0] : line.typeSize < 0.6 * largestTypeSize(lines);
}
