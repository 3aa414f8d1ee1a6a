import { stringify, type Options } from 'csv-stringify/sync';

type Cell = string | number | null | undefined;

/** Each column's heading, and how it is read from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** A cell that starts like a formula gets an apostrophe before it, so that a spreadsheet shows it and never runs it. */
const OPTIONS: Options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
  // The import takes that apostrophe off again, so text that already looks guarded needs one more.
  cast: { string: (text) => text.replace(/^'+[-=+@－＝＋＠]/, "'$&") },
};

export async function* csv<Row>(columns: Columns<Row>, batches: AsyncIterable<Row[]>): AsyncGenerator<string> {
  // Without the byte-order mark, Excel garbles accents and Chinese.
  yield stringify([Object.keys(columns)], { ...OPTIONS, bom: true });

  const toCells = (row: Row): Cell[] => Object.values(columns).map((read) => read(row));
  for await (const rows of batches) yield stringify(rows.map(toCells), OPTIONS);
}
