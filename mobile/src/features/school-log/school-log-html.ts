import type { Period } from '@journal/domain/stats/periods';
import { plural } from '@journal/domain/text';
import { sumBy } from 'es-toolkit/math';
import { escape } from 'es-toolkit/string';
import type { Format } from '../../ui/format.ts';
import { MODE_LABELS, UNKNOWN_BOOK } from '../../ui/labels.ts';
import { LIGHT } from '../../ui/palette.ts';
import { describePages, type LogRow } from './school-log.ts';

export type SchoolLog = { name: string; period: Period; rows: LogRow[] };

// White paper and thin lines: it is printed at home, often without colour.
const STYLE = `
  body { margin: 0; color: ${LIGHT.text}; font: 11pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font: 600 24pt/1.2 Georgia, serif; }
  header p { margin: 4pt 0 16pt; color: ${LIGHT.muted}; font-size: 12pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6pt 0 6pt 12pt; text-align: start; vertical-align: baseline; white-space: nowrap; }
  th:first-child, td:first-child { padding-left: 0; }
  th { color: ${LIGHT.primary}; border-bottom: 1.5pt solid; }
  td { border-bottom: 0.5pt solid ${LIGHT.outline}; }
  tr, footer { break-inside: avoid; }
  .title { width: 100%; font-weight: 600; white-space: normal; }
  .minutes { text-align: end; font-variant-numeric: tabular-nums; }
  .total td { border-top: 1.5pt solid ${LIGHT.primary}; border-bottom: 0; font-weight: 700; }
  footer { display: flex; gap: 24pt; padding-top: 48pt; }
  footer p { flex: 1; margin: 0; padding-top: 4pt; border-top: 0.75pt solid; color: ${LIGHT.muted}; font-size: 10pt; }
  footer p:first-child { flex: 2; }
`;

export function schoolLogHtml({ name, period, rows }: SchoolLog, format: Format): string {
  const totalMin = sumBy(rows, ({ durationMin }) => durationMin);
  const dayCount = new Set(rows.map(({ day }) => day)).size;
  // A day is named once, on its first row.
  const dateAt = ({ day }: LogRow, index: number): string =>
    day === rows[index - 1]?.day ? '' : `${format.weekday(day).slice(0, 3)} ${format.shortDate(day)}`;

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Reading log</title><style>${STYLE}</style></head>
<body>
  <header>
    <h1>${escape(name)}’s reading log</h1>
    <p>${format.longDate(period.from)} to ${format.longDate(period.to)}</p>
  </header>
  <table>
    <thead><tr><th>Date</th><th>Title</th><th>Pages</th><th>How it was read</th><th class="minutes">Minutes</th></tr></thead>
    <tbody>
      ${rows.map((row, index) => rowHtml(row, dateAt(row, index))).join('\n')}
      <tr class="total">
        <td colspan="4">Total, on ${plural(dayCount, 'day')}</td><td class="minutes">${totalMin.toLocaleString('en')}</td>
      </tr>
    </tbody>
  </table>
  <footer><p>Signature of parent or carer</p><p>Date</p></footer>
</body>
</html>`;
}

function rowHtml(row: LogRow, date: string): string {
  return `<tr>
    <td>${date}</td>
    <td class="title">${escape(row.title ?? UNKNOWN_BOOK)}</td>
    <td>${describePages(row)}</td>
    <td>${row.mode ? MODE_LABELS[row.mode] : ''}</td>
    <td class="minutes">${row.durationMin}</td>
  </tr>`;
}
