import { isEqual } from 'es-toolkit/predicate';
import { fieldsOf, groupOf, stampOf, type Envelope, type Fields, type SyncedDocument } from './envelope.ts';

type Identity = Pick<Envelope, 'id' | 'type' | 'familyId'>;

/** Give this as `nowMs` for a change that the app makes by itself: whatever a person chose meanwhile then wins. */
export const YIELDING_STAMP = 0;

/** However slow its clock, a person's edit moves a stamp further than a run of automatic ones, which add one each. */
const LEAST_CHOSEN_STEP_MS = 10;

/** Makes the document exist with these fields: it is created, edited, or written afresh over its tombstone. */
export function putDocument(
  current: SyncedDocument | undefined,
  { id, type, familyId }: Identity,
  fields: Fields,
  nowMs: number,
): SyncedDocument {
  if (current && !current.deleted) return editDocument(current, fields, nowMs);

  const generation = current ? current.generation + 1 : 0;
  const filled = Object.entries(fieldsOf(fields)).filter(([, value]) => value !== undefined && value !== null);
  return { id, type, familyId, generation, stamp: nowMs, ...Object.fromEntries(filled) };
}

/**
 * Stamps the fields that differ. `null` clears a field and `undefined` leaves it. An edit that changes nothing, or an
 * edit of a tombstone, returns the very same object.
 */
export function editDocument(document: SyncedDocument, changes: Fields, nowMs: number): SyncedDocument {
  const changedNames = Object.keys(fieldsOf(changes)).filter(
    (name) => changes[name] !== undefined && !isEqual(changes[name], document[name] ?? null),
  );
  if (document.deleted || changedNames.length === 0) return document;

  const stepMs = nowMs === YIELDING_STAMP ? 1 : LEAST_CHOSEN_STEP_MS;
  const stamps = { ...document.stamps };
  const edited: SyncedDocument = { ...document, stamps };
  for (const name of changedNames.flatMap(groupOf)) {
    edited[name] = changes[name] === undefined ? (document[name] ?? null) : changes[name];
    stamps[name] = Math.max(nowMs, stampOf(document, name) + stepMs, document.stamp + stepMs);
  }
  return edited;
}

export function deleteDocument(document: SyncedDocument, nowMs: number): SyncedDocument {
  if (document.deleted) return document;

  const { id, type, familyId, generation } = document;
  return { id, type, familyId, generation, stamp: nowMs, deleted: true };
}

/**
 * What a form changed since it opened, with the rest of each changed field's group. Saving only this keeps what
 * another phone wrote while the form was open.
 */
export function changedFields<T extends Fields>(opened: T, saved: T): Partial<T> {
  const differs = (name: string): boolean => !isEqual(opened[name] ?? null, saved[name] ?? null);

  const changes: Partial<T> = {};
  for (const name in saved) {
    if (groupOf(name).some(differs)) changes[name] = saved[name];
  }
  return changes;
}
