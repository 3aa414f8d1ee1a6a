import { fieldsOf, groupOf, stampOf, type Fields, type SyncedDocument } from './envelope.ts';

/** Two copies of one document become one. The result is the same in any order, and when repeated. */
export function mergeDocuments(a: SyncedDocument, b: SyncedDocument): SyncedDocument {
  if (a.generation !== b.generation) return a.generation > b.generation ? a : b;
  if (a.deleted && b.deleted) return a.stamp <= b.stamp ? a : b;
  if (a.deleted) return a;
  if (b.deleted) return b;
  return mergeFields(a, b);
}

function mergeFields(a: SyncedDocument, b: SyncedDocument): SyncedDocument {
  const stamp = Math.min(a.stamp, b.stamp);
  const fields: Fields = {};
  const stamps: Record<string, number> = {};

  for (const name of Object.keys({ ...fieldsOf(a), ...fieldsOf(b) })) {
    const winner = winnerOf(name, a, b);
    if (!Object.hasOwn(winner, name)) continue;

    fields[name] = winner[name];
    if (stampOf(winner, name) !== stamp) stamps[name] = stampOf(winner, name);
  }

  const merged = { id: a.id, type: a.type, familyId: a.familyId, generation: a.generation, stamp, ...fields };
  return Object.keys(stamps).length > 0 ? { ...merged, stamps } : merged;
}

/** The later stamp wins, and then the smaller value. A badge keeps the earlier date, whenever that was written. */
function winnerOf(fieldName: string, a: SyncedDocument, b: SyncedDocument): SyncedDocument {
  const badgeDatesDiffer = a.type === 'badge' && fieldName === 'earnedAt' && a.earnedAt !== b.earnedAt;
  const lead = stampOf(a, fieldName) - stampOf(b, fieldName);
  if (lead !== 0 && !badgeDatesDiffer) return lead > 0 ? a : b;

  return valuesAsText(a, fieldName) <= valuesAsText(b, fieldName) ? a : b;
}

function valuesAsText(document: SyncedDocument, fieldName: string): string {
  return JSON.stringify(groupOf(fieldName).map((name) => ({ [name]: document[name] })));
}
