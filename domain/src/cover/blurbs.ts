import { gapBetween, isSmallPrint, type CoverLine } from './lines.ts';

/** Never a title, however large. */
const SALES_TALK =
  /best-?sell|york times|(?:author|creator|illustrator)s? of|award[- ]?winn|winner of|million copies|sequel to|motion picture|caldecott|newbery|^(?:an )?i can read(?:!| book)?$|^a (?:\S+ ){0,2}(?:novel|memoir)$/i;

/** Titles have these too ("The Prize Pig"), so they count only in smaller print. */
const STICKER_OR_QUOTE =
  /\b(?:awards?|medal|prize|honou?r|winner|winning|edition|anniversary|level \d)\b|^["“‘']|["”]$|[奖獎]|推[荐薦]|[畅暢][销銷]|[，。]/i;

/** Award stickers and praise, with the line under a quote that says who gave it. */
export function findBlurbs(lines: readonly CoverLine[]): CoverLine[] {
  const blurbs = lines.filter(
    (line) => SALES_TALK.test(line.text) || (STICKER_OR_QUOTE.test(line.text) && isSmallPrint(line, lines)),
  );
  const quotes = blurbs.filter(({ text }) => /["”’']$/.test(text));
  return lines.filter((line) => blurbs.includes(line) || quotes.some((quote) => isSignatureOf(quote, line)));
}

function isSignatureOf(quote: CoverLine, line: CoverLine): boolean {
  return line.top > quote.top && line.typeSize < 1.2 * quote.typeSize && gapBetween(quote, line) < quote.typeSize;
}
