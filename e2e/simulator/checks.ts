import { fieldsOf, type SyncedDocument } from '@journal/domain/sync/envelope';
import { problemWithDocument, syncedDocumentSchema } from '@journal/domain/sync/validate';
import { isEqual, uniq, xorWith } from 'es-toolkit';
import { INDEX_TABLES, indexRowsOf } from '../../mobile/src/store/index-rows.ts';
import { countUnsent } from '../../mobile/src/store/outbox.ts';
import { differencesFromModel } from './model.ts';
import type { SimulatedPhone } from './simulated-phone.ts';
import { documentsOn } from './user-actions.ts';
import type { World } from './world.ts';

/** What is wrong once every phone has had its chance to sync. */
export async function problemsAtRest({ phones, server }: World): Promise<string[]> {
  const documents = await server.documents();
  const writes = new Set([server, ...phones].flatMap((holder) => [...holder.writes]));
  const problems: string[] = [];

  for (const id of uniq([...writes].map(({ documentId }) => documentId))) {
    if (!documents.some((document) => document.id === id)) problems.push(`${id} never reached the server`);
  }
  for (const document of documents) {
    const invalidity = problemWithDocument(syncedDocumentSchema.parse(document), document.familyId);
    if (invalidity) problems.push(`${document.id} is not valid: ${invalidity}`);

    const differences = differencesFromModel(writes, document.id, document.deleted ? undefined : fieldsOf(document));
    problems.push(...differences.map((difference) => `${document.id} ${difference}`));
  }
  for (const phone of phones) problems.push(...(await problemsOn(phone, documents)));
  return problems.sort();
}

async function problemsOn(phone: SimulatedPhone, onServer: SyncedDocument[]): Promise<string[]> {
  const { db } = phone.app.store;
  const documents = await documentsOn(phone);

  const differingIds = uniq(xorWith(documents, onServer, isEqual).map(({ id }) => id));
  const problems = differingIds.map((id) => `${phone.name} differs from the server in ${id}`);

  const unsent = await countUnsent(db);
  if (unsent > 0) problems.push(`${phone.name} still has ${unsent} pending`);

  const indexRows = indexRowsOf(documents);
  for (const table of INDEX_TABLES) {
    const rows = await db.selectFrom(table).selectAll().execute();
    if (xorWith<unknown>(rows, indexRows[table], isEqual).length > 0) problems.push(`${phone.name} has stale ${table}`);
  }
  return problems;
}
