import { isSmallPrint, type CoverLine } from './lines.ts';

const ASIAN_PUBLISHER = /[^\s·]{2,20}?(?:出版(?:社|集团|集團|公司)|[书書][店局馆館房]|출판사)/;
const WESTERN_PUBLISHER =
  /^(?:\S+ ){1,4}(?:Press|Books|Publishing|Publishers|Publications|Verlag)$|^(?:Editorial|Ediciones|[ÉE]ditions) .+/i;

/** The lines that name a publisher, cut down to that name. The largest print is a title, even "I Like Books". */
export function findPublishers(lines: readonly CoverLine[]): { line: CoverLine; name: string }[] {
  return lines.flatMap((line) => {
    const [name] = ASIAN_PUBLISHER.exec(line.text) ?? WESTERN_PUBLISHER.exec(line.text) ?? [];
    return name && isSmallPrint(line, lines) ? [{ line, name }] : [];
  });
}
