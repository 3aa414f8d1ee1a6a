import { chunk, minBy } from 'es-toolkit/array';
import { gapBetween, type CoverLine } from './lines.ts';
import { isNameWord, namesAt, namesIn } from './names.ts';
import { isMinorWord, isSquareScript, toTitleCase } from './words.ts';

/** People whom the cover names with what they did. Those who are not authors drew, translated or introduced it. */
type Credit = { isAuthor: boolean; names: string[] };

/** `lead` is what comes before the first credit: the "Moon Picnic" of "Moon Picnic by Ada Field". */
type CreditLine = { lead: string; credits: Credit[] };

// Small print is often misread, so these are stems: "wrtten", "lllustrated" and "pictues" count.
const WROTE = 'wri?tten|words|story|text[eo]?|retold|poems|escrito';
const HELPED = '\\S{0,3}lustr\\S*?|pict\\S*?|drawings|art|photo\\S*?|transl\\S*?|tradu\\S*?|foreword|introduction';
const ROLE_LABEL = `(?:(?:${WROTE}) (?:and|&) )?\\b(?:${WROTE}|${HELPED})(?: ?by| (?:ty|por|par|von)\\b)`;
const LABEL = new RegExp(`(${ROLE_LABEL}|^\\S{0,3}lustrated$|\\bby\\b):?`, 'i');
const AUTHOR_LABEL = new RegExp(`^(?:${WROTE}|by)`, 'i');

// 文, 图 and 作 also end ordinary words and names, so they count only when set apart.
const MARK =
  /((?:[编編]?著|主[编編]|[绘繪絵译譯訳]|(?<=^| )(?:[文图圖作]{1,2}|作者|さく|ぶん|え|글|그림|지음|옮김))(?:[ ·・]?(?:[绘繪絵图圖]|그림))?)(?= |$|(?<=著).*[绘繪译譯]$)/;
const AUTHOR_MARK = /[著编編文作글]|さく|ぶん|지음/;
const NOTE_IN_BRACKETS = /[[［【〔(（][^\]］】〕)）]{0,30}[\]］】〕)）]|[[［【〔]\S /g;
// A printed rule beside a mark is often read as 一.
const RULES_AND_SLASHES = /[/／:：◎○—-]|(?<=著)一$/g;

/** The credited authors, and the lines without their credits. */
export function takeCredits(lines: readonly CoverLine[]): { authors: string[]; rest: CoverLine[] } {
  const authors: string[] = [];
  const textLeft = new Map<CoverLine, string>();

  for (const line of lines) {
    const { lead, credits } = creditsIn(line.text);
    const last = credits.at(-1);
    if (!last) continue;

    // A label that stands alone has its name on the nearest line.
    const neighbour = last.names.length === 0 ? nameBeside(line, lines) : undefined;
    if (neighbour) {
      credits.push({ ...last, names: neighbour.names });
      textLeft.set(neighbour.line, '');
    }
    if (neighbour || !isMinorWord(line.text)) textLeft.set(line, lead);
    authors.push(...credits.filter((credit) => credit.isAuthor).flatMap((credit) => credit.names));
  }

  const rest = lines.map((line) => ({ ...line, text: textLeft.get(line) ?? line.text }));
  return { authors, rest: rest.filter((line) => line.text !== '') };
}

/** A line's names and other words, without the labels between them. */
export function withoutLabels(text: string): string[] {
  const { lead, credits } = creditsIn(text);
  return credits.length === 0 ? [text] : [lead, ...credits.flatMap((credit) => credit.names)];
}

function creditsIn(text: string): CreditLine {
  return isSquareScript(text) ? { lead: '', credits: markedCredits(text) } : labelledCredits(text);
}

/** "By Ada Field · Pictures by Tom Reed". */
function labelledCredits(text: string): CreditLine {
  const [lead = '', ...parts] = text.split(LABEL).map((part) => part.trim());
  const credits = chunk(parts, 2).flatMap(([label = '', after = '']) => {
    const names = namesIn(after === after.toLowerCase() ? toTitleCase(after) : after);
    const isAuthor = AUTHOR_LABEL.test(label);
    if (!isMinorWord(label)) return { isAuthor, names: isNameWord(after) ? [after] : names };
    // A bare "by" with no full name after it is a word of the title: "Fly by Night".
    return names.length > 0 || label === text ? { isAuthor, names } : [];
  });

  // "Ada Field, illustrated by Tom Reed".
  const leadIsAuthor = credits[0]?.isAuthor === false && namesIn(lead).length > 0;
  return leadIsAuthor
    ? { lead: '', credits: [{ isAuthor: true, names: namesIn(lead) }, ...credits] }
    : { lead, credits };
}

/** "[英] 艾达·菲尔德 著 王小雨 译", or with the marks first, "文/林月 图/王小雨". */
function markedCredits(text: string): Credit[] {
  const parts = text.replace(NOTE_IN_BRACKETS, ' ').replace(RULES_AND_SLASHES, ' ').trim().split(MARK);
  const side = parts[0] === '' ? 1 : -1;

  const credits: Credit[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    credits.push({ isAuthor: AUTHOR_MARK.test(parts[index] ?? ''), names: markedNames(parts[index + side] ?? '') });
  }
  return credits;
}

function markedNames(text: string): string[] {
  return text
    .replace(NOTE_IN_BRACKETS, ' ')
    .split(/(?<!\.)[\s、，,]+/)
    .filter((name) => name.length > 1 && isSquareScript(name));
}

function nameBeside(label: CoverLine, lines: readonly CoverLine[]): { line: CoverLine; names: string[] } | undefined {
  const nearby = lines.filter((line) => line !== label && gapBetween(label, line) < 3 * label.typeSize);
  // A mark is set as large as its name. A label comes before its name, so what is above it is someone else's.
  const candidates = isSquareScript(label.text)
    ? nearby
        .filter((line) => line.typeSize < 2 * label.typeSize)
        .map((line) => ({ line, names: markedNames(line.text) }))
    : nearby
        .filter((line) => line.top + line.height > label.top + label.height / 2)
        .map((line) => ({ line, names: namesAt(line, lines) }));

  const named = candidates.filter(({ names }) => names.length > 0);
  return minBy(named, ({ line }) => gapBetween(label, line));
}
