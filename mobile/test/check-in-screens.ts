import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { screen, waitFor } from '@testing-library/react-native';
import { FAMILY_ID } from '../../domain/test/builders.ts';
import { databaseFileOf } from '../src/store/store.ts';
import { tap } from './actions.ts';
import { dad, gruffalo, mia, onShelf } from './journal.ts';
import { openApp } from './render-app.tsx';
import type { TestServices } from './stand-ins/test-services.tsx';

/** Mia's Home. Her family has Dad, and her shelf The Gruffalo. */
export function openMiasHome(...journal: SyncedDocument[]) {
  return openApp({ journal: [mia, dad, gruffalo, onShelf(mia, gruffalo), ...journal] });
}

export async function openNewCheckIn(...journal: SyncedDocument[]) {
  const phone = await openMiasHome(...journal);
  await tap('Start check-in');
  return phone;
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

/** A draft is written once typing pauses. This waits until one on the phone's disk holds the text. */
export async function draftHolds(phone: TestServices, text: string) {
  const disk = await phone.databases.open(databaseFileOf(FAMILY_ID));
  const query = `select key from settings where key like 'draft:%' and instr(value, ?)`;
  await waitFor(async () => expect(await disk.query(query, [text])).toHaveLength(1));
}
