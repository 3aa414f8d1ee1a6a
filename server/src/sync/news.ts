import { EventEmitter } from 'node:events';
import { PULL_WAIT_MS } from '@journal/domain/api/sync';
import { sql } from 'kysely';
import type { Db as JobDatabase } from 'pg-boss';
import type { DbTransaction } from '../db/database.ts';

const CHANNEL = 'family_news';

export type Watch = {
  /** Resolves on news, after `PULL_WAIT_MS`, on `end`, or when the server closes. */
  ended: Promise<void>;
  end: () => void;
};

/** PostgreSQL delivers this to every server process when the transaction commits. */
export async function announce(trx: DbTransaction, familyId: string, headSeq: number): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${`${familyId} ${headSeq}`})`.execute(trx);
}

/** Wakes this process's waiting pulls. It is only a hint: a pull reads the database again however its wait ends. */
export class News {
  readonly #families = new EventEmitter<Record<string, [headSeq: number]>>().setMaxListeners(0);
  #subscription: { close(): Promise<void> } | undefined;
  #isClosed = false;

  /** Uses pg-boss's listener, which keeps one connection, checks it with a heartbeat and reconnects by itself. */
  async listen(database: JobDatabase): Promise<void> {
    if (!database.listen) throw new Error('The job queue’s database cannot LISTEN.');

    this.#subscription = await database.listen(
      CHANNEL,
      (payload) => {
        const [familyId = '', headSeq] = payload.split(' ');
        this.#families.emit(familyId, Number(headSeq));
      },
      // Whatever was announced while the connection was down is lost.
      () => this.#wakeAll(),
    );
  }

  watch(familyId: string, afterSeq: number): Watch {
    const { promise: ended, resolve } = Promise.withResolvers<undefined>();

    const onNews = (headSeq: number): void => {
      if (headSeq > afterSeq) end();
    };
    const end = (): void => {
      clearTimeout(timer);
      this.#families.off(familyId, onNews);
      resolve(undefined);
    };

    const timer = setTimeout(end, this.#isClosed ? 0 : PULL_WAIT_MS);
    this.#families.on(familyId, onNews);
    return { ended, end };
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    this.#wakeAll();
    await this.#subscription?.close();
  }

  #wakeAll(): void {
    for (const familyId of this.#families.eventNames()) this.#families.emit(familyId, Infinity);
  }
}
