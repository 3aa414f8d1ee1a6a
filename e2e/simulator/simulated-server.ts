import type { PullReply, PushReply } from '@journal/domain/api/sync';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { sql } from 'kysely';
import type { RestartableServer } from '../sync/support/restartable-server.ts';
import type { Write } from './model.ts';
import type { Message, Reply } from './simulated-network.ts';

/** Where one family's history lies. Copying these rows is far quicker than copying the whole database. */
const HISTORY = [
  ['families', 'id'],
  ['adults', 'family_id'],
  ['commits', 'family_id'],
  ['documents', 'family_id'],
] as const;

type Copy = { rowsAsJson: string[]; writes: Set<Write> };

/** One family on the real server, and the writes that it ought to hold by what it has accepted. */
export class SimulatedServer {
  writes = new Set<Write>();
  readonly copies: Copy[] = [];
  readonly real;
  readonly #familyId;

  constructor(real: RestartableServer, familyId: string) {
    this.real = real;
    this.#familyId = familyId;
  }

  get #db() {
    return this.real.running().context.db;
  }

  async answer(message: Message): Promise<Reply> {
    const response = await fetch(this.real.url + message.path, { ...message.init, signal: null });
    const text = await response.text();

    let copiedIds: string[] = [];
    if (response.ok && message.path.endsWith('/push')) copiedIds = this.#noteVerdicts(message, JSON.parse(text));
    if (response.ok && message.path.endsWith('/pull')) {
      const page: PullReply = JSON.parse(text);
      copiedIds = page.documents.map(({ id }) => id);
    }

    const writesTo = (id: string) => [...this.writes].filter(({ documentId }) => documentId === id);
    return { status: response.status, text, writesById: new Map(copiedIds.map((id) => [id, writesTo(id)])) };
  }

  /** Returns the ids that were refused. */
  #noteVerdicts(push: Message, { verdicts }: PushReply): string[] {
    const documents: SyncedDocument[] = JSON.parse(String(push.init.body)).documents;
    const idsThatWere = (status: string) =>
      documents.filter((_, index) => verdicts[index]?.status === status).map(({ id }) => id);

    const acceptedIds = idsThatWere('accepted');
    for (const write of push.writes) if (acceptedIds.includes(write.documentId)) this.writes.add(write);
    return idsThatWere('refused');
  }

  async documents(): Promise<SyncedDocument[]> {
    const rows = await this.#db.selectFrom('documents').select('body').where('familyId', '=', this.#familyId).execute();
    return rows.map(({ body }) => body);
  }

  async takeCopy(): Promise<void> {
    const rowsAsJson = [];
    for (const [table, column] of HISTORY) {
      const { rows } = await sql<{ json: string | null }>`
        select json_agg(kept)::text as json from ${sql.id(table)} kept where ${sql.id(column)} = ${this.#familyId}
      `.execute(this.#db);
      rowsAsJson.push(rows[0]?.json ?? '[]');
    }
    this.copies.push({ rowsAsJson, writes: new Set(this.writes) });
  }

  async restore({ rowsAsJson, writes }: Copy): Promise<void> {
    await this.erase();
    for (const [index, [table]] of HISTORY.entries()) {
      await sql`
        insert into ${sql.id(table)} select * from json_populate_recordset(null::${sql.id(table)}, ${rowsAsJson[index]})
      `.execute(this.#db);
    }
    this.writes = new Set(writes);
  }

  async erase(): Promise<void> {
    await this.#db.deleteFrom('families').where('id', '=', this.#familyId).execute();
  }
}
