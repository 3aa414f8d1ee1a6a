import Papa from 'papaparse';

/** `number` counts from 1 and includes empty rows, as a spreadsheet's margin does. */
export type Row = { number: number; cells: string[] };

/** The first rows that are not empty, up to `most`. */
export function parseRows(text: string, separator: string, most: number): Row[] {
  const rows: Row[] = [];
  let number = 0;

  Papa.parse<string[]>(escapeStrayQuotes(text.replace(/\r\r?\n|\r/g, '\n'), separator), {
    delimiter: separator,
    newline: '\n',
    // Fast mode would split the whole file before the first step.
    fastMode: false,
    step: ({ data: cells }, parser) => {
      number += 1;
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells });
      if (rows.length === most) parser.abort();
    },
  });

  return rows;
}

/**
 * LibraryThing, and people who type a list, leave a title such as `"Quiet!" Said the Owl` unescaped. Papa Parse would
 * take it for a quoted cell, and swallow the rows after it while looking for its end.
 */
function escapeStrayQuotes(text: string, separator: string): string {
  const wellQuoted = `("[^"]*(?:""[^"]*){0,9999}") *(?=[${separator}\n]|$)`;
  const stray = `("[^${separator}\n]*)`;

  return text.replace(
    new RegExp(`(^|[${separator}\n]) *(?:${wellQuoted}|${stray})`, 'g'),
    (_match, before: string, quoted: string | undefined, cell: string) =>
      before + (quoted ?? `"${cell.replaceAll('"', '""')}"`),
  );
}
