import type { DocumentType } from '@journal/domain/documents';
import type { Fields, SyncedDocument } from '@journal/domain/sync/envelope';
import { isEqual } from 'es-toolkit';
import { parseDocument } from '../../mobile/src/store/documents.ts';
import { discardRefused, listRefusals } from '../../mobile/src/store/refusals.ts';
import { stored } from '../../mobile/test/open-test-store.ts';
import { describeWrite, type Write } from './model.ts';
import { sampleOf, TYPES } from './sample-fields.ts';
import type { SimulatedPhone } from './simulated-phone.ts';
import { pick, type World } from './world.ts';

type Target = { id: string; type: string };

export async function documentsOn({ app }: SimulatedPhone): Promise<SyncedDocument[]> {
  const rows = await app.store.db.selectFrom('documents').select('body').orderBy('id').execute();
  return rows.map(({ body }) => parseDocument(body));
}

/** Saves those of `parts` that change something, and tells the model once the store says that they are saved. */
async function save(world: World, phone: SimulatedPhone, target: Target, kind: Write['kind'], parts: Fields[]) {
  const { store } = phone.app;
  const current = await stored(store, target.id);
  const changed = parts.filter((part) =>
    Object.keys(part).some((name) => !isEqual(part[name], current?.[name] ?? null)),
  );
  if (kind !== 'delete' && changed.length === 0) return undefined;

  const fields = Object.assign({}, ...changed);
  await store.write((writer) => {
    const type = target.type as DocumentType;
    if (kind === 'delete') return writer.remove([target.id]);
    if (kind === 'chosen' && current && !current.deleted) return writer.edit(type, [target.id], fields);
    return writer.put(type, [{ id: target.id, fields }], { automatic: kind === 'automatic' });
  });

  const trueTimeMs = phone.knowsTheTime ? world.clock.nowMs() : undefined;
  phone.writes.add(describeWrite(phone.writes, { documentId: target.id, kind, parts: changed, trueTimeMs }));
  return `${target.id} ${JSON.stringify(fields)}`;
}

export async function create(world: World, phone: SimulatedPhone) {
  const type = world.random.helpers.arrayElement(TYPES);
  const { id, fixedParts, editableParts } = sampleOf(type, world.random);
  const isAwardedAlready = type === 'badge' && (await stored(phone.app.store, id));
  return isAwardedAlready ? undefined : save(world, phone, { id, type }, 'chosen', [...fixedParts, ...editableParts]);
}

export async function edit(world: World, phone: SimulatedPhone) {
  const live = (await documentsOn(phone)).filter(({ deleted }) => !deleted);
  // Every phone favours the same few documents, so that edits often meet.
  const document = pick(world, world.random.datatype.boolean(0.7) ? live.slice(0, 3) : live);
  const part = document && pick(world, sampleOf(document.type, world.random).editableParts);
  return part && save(world, phone, document, 'chosen', [part]);
}

export async function remove(world: World, phone: SimulatedPhone) {
  const live = (await documentsOn(phone)).filter(({ deleted, type }) => !deleted && type !== 'badge');
  const document = pick(world, live);
  return document && save(world, phone, document, 'delete', []);
}

/** A shelf entry comes back through `create`, since its id follows from its fields. */
export async function addAgain(world: World, phone: SimulatedPhone) {
  const tombstones = (await documentsOn(phone)).filter(({ deleted, type }) => deleted && type !== 'shelfEntry');
  const tombstone = pick(world, tombstones);
  if (!tombstone) return undefined;

  const { fixedParts, editableParts } = sampleOf(tombstone.type, world.random);
  return save(world, phone, tombstone, 'chosen', [...fixedParts, ...editableParts]);
}

export async function shelveAutomatically(world: World, phone: SimulatedPhone) {
  const { id, fixedParts } = sampleOf('shelfEntry', world.random);
  const statusNow = (await stored(phone.app.store, id))?.status ?? 'want';
  const status = statusNow === 'want' ? 'reading' : 'finished';
  return save(world, phone, { id, type: 'shelfEntry' }, 'automatic', [...fixedParts, { status }]);
}

export async function fixRefusal(world: World, phone: SimulatedPhone) {
  const refusal = pick(world, await listRefusals(phone.app.store.db));
  return refusal && save(world, phone, refusal.document, 'chosen', [{ title: world.random.string.alpha(5) }]);
}

export async function discardRefusals(_: World, phone: SimulatedPhone) {
  const ids = (await listRefusals(phone.app.store.db)).map(({ document }) => document.id);

  for (const id of ids) {
    await discardRefused(phone.app.store, id);
    const otherWrites = [...phone.writes].filter(({ documentId }) => documentId !== id);
    phone.writes = new Set([...otherWrites, ...(phone.writesInRefusals.get(id) ?? [])]);
  }
  return ids.join(' ') || undefined;
}
