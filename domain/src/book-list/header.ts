import { orderBy } from 'es-toolkit/array';
import { findColumns, type Columns } from './columns.ts';
import { parseRows, type Row } from './rows.ts';

export type Header = Row & { separator: string; columns: Columns };

// The tab comes first so that it wins for a single column, whose titles may then hold commas.
const SEPARATORS = ['\t', ',', ';', '|'];
const SEARCHED_ROWS = 30;
const SEARCHED_CHARACTERS = 50_000;

/** The row near the top that is most like a header, under whichever separator makes it so. It may lack a title. */
export function findHeader(text: string): Header | undefined {
  const top = text.slice(0, SEARCHED_CHARACTERS);
  const candidates = SEPARATORS.flatMap((separator) =>
    parseRows(top, separator, SEARCHED_ROWS).map((row) => ({ ...row, separator, columns: findColumns(row.cells) })),
  );

  const [best] = orderBy(
    candidates,
    [
      ({ columns }) => columns.title.length > 0,
      ({ columns }) => Object.values(columns).flat().length,
      ({ cells }) => cells.length,
    ],
    ['desc', 'desc', 'desc'],
  );
  return best;
}
