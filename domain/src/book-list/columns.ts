import { mapValues } from 'es-toolkit/object';
import { searchKey } from '../search-key.ts';
import { HEADINGS, OWN_EXPORT_HEADINGS, type ColumnKind } from './tables.ts';

/** The positions of a list's columns of each kind, best first. */
export type Columns = Record<ColumnKind, number[]>;

/** A heading or status word as it is compared: "Want-to-Read" and "want to read" are the same. */
export function wordKey(text: string): string {
  return searchKey(text).replace(/[ -/:-@[-`{-~]/g, '');
}

export function wordKeys(list: string): string[] {
  return list.split(',').map(wordKey);
}

const HEADING_KEYS = mapValues(HEADINGS, wordKeys);

export function findColumns(headings: readonly string[]): Columns {
  const keys = headings.map(wordKey);
  return mapValues(HEADING_KEYS, (known) => known.map((key) => keys.indexOf(key)).filter((position) => position >= 0));
}

export function isOwnExport(headings: readonly string[]): boolean {
  const keys = headings.map(wordKey);
  return wordKeys(OWN_EXPORT_HEADINGS).every((key) => keys.includes(key));
}
