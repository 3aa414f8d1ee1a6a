import type { Databases } from '../../mobile/src/ports/storage.ts';
import { openStore, type Store } from '../../mobile/src/store/store.ts';
import { isApiError } from '../../mobile/src/sync/http.ts';
import { createReplicator, type Replicator } from '../../mobile/src/sync/replicator.ts';
import { createSignIn, readSavedSignIn, type SavedSignIn } from '../../mobile/src/sync/sign-in.ts';
import { testDatabases, type DatabasesCopy } from '../../mobile/test/stand-ins/databases.ts';
import { testNetwork } from '../../mobile/test/stand-ins/network.ts';
import { testSecureStore } from '../../mobile/test/stand-ins/secure-store.ts';
import type { Write } from './model.ts';
import type { Reply, SimulatedNetwork } from './simulated-network.ts';

const QUICK_REPLY_MS = 30_000;

type Surroundings = { network: SimulatedNetwork; clock: { nowMs: () => number }; problems: string[] };

/** A push or a pull that has begun and not ended. */
type Step = { writes: Write[]; startedMs: number; clockErrorMs: number; reply?: Reply };

/** From one launch until it is killed. */
type App = { store: Store; replicator: Replicator; steps: Map<string, Step>; isDead: boolean };

type Backup = { files: DatabasesCopy; writes: Set<Write>; writesInRefusals: Map<string, Write[]> };

/** A phone's real store and sync client, and the writes that they ought to hold by what they have saved and pulled. */
export class SimulatedPhone {
  writes = new Set<Write>();
  /** What discarding each refused document would go back to. */
  writesInRefusals = new Map<string, Write[]>();
  isOnline = true;
  knowsTheTime = true;
  /** The app is killed in place of running one more SQL statement than this. */
  statementsToLive = Infinity;
  app!: App;

  readonly name;
  readonly backups: Backup[] = [];
  readonly #world;
  readonly #firstSignIn;
  readonly #files = testDatabases();
  readonly #secureStore = testSecureStore();
  #clockErrorMs = 0;

  constructor(name: string, world: Surroundings, signIn: SavedSignIn & { family: { id: string } }) {
    this.name = name;
    this.#world = world;
    this.#firstSignIn = signIn;
  }

  async launch(): Promise<void> {
    const services = {
      serverUrl: '',
      network: testNetwork((path, init) => this.#send(app, path, init)),
      secureStore: this.#secureStore,
      databases: this.#mortalDatabases(),
      clock: { nowMs: () => this.#world.clock.nowMs() + this.#clockErrorMs, zone: () => 0 },
      newId: () => crypto.randomUUID(),
    };
    const saved = (await readSavedSignIn(this.#secureStore)) ?? this.#firstSignIn;
    const { api } = createSignIn(services, saved, (_, reason) => this.#world.problems.push(`${this.name}: ${reason}`));

    const store = await openStore(services, this.#firstSignIn.family.id);
    const app: App = {
      store,
      replicator: createReplicator(store, api, services.clock),
      steps: new Map(),
      isDead: false,
    };
    this.app = app;
  }

  kill(): void {
    this.app.isDead = true;
    this.statementsToLive = Infinity;
    this.#files.kill();
  }

  setClockError(clockErrorMs: number): void {
    this.#clockErrorMs = clockErrorMs;
    this.knowsTheTime = false;
  }

  backUp(): void {
    this.backups.push({
      files: this.#files.copy(),
      writes: new Set(this.writes),
      writesInRefusals: new Map(this.writesInRefusals),
    });
  }

  restore(backup: Backup): void {
    this.kill();
    this.#files.restore(backup.files);
    this.writes = new Set(backup.writes);
    this.writesInRefusals = new Map(backup.writesInRefusals);
    this.knowsTheTime = false;
  }

  /** Like the app's loops, it runs one push and one pull at a time. The step ends when the network lets it. */
  begin(kind: 'push' | 'pull'): void {
    const { app } = this;
    if (app.steps.has(kind)) return;

    const step = { writes: [...this.writes], startedMs: this.#world.clock.nowMs(), clockErrorMs: this.#clockErrorMs };
    app.steps.set(kind, step);

    const running = kind === 'push' ? this.#push(step) : this.#pull(step);
    void running
      .catch((error) => {
        // A refresh's reply can lie so long that its token has run out too. The next try gets another.
        const isExpected = app.isDead || isApiError(error, 'unreachable', 'unauthenticated');
        if (!isExpected) this.#world.problems.push(`${this.name}: ${error}`);
      })
      .finally(() => app.steps.delete(kind));
  }

  async #push(step: Step): Promise<void> {
    await this.app.replicator.push();
    for (const [id, writes] of step.reply?.writesById ?? []) this.writesInRefusals.set(id, writes);
  }

  async #pull(step: Step): Promise<void> {
    await this.app.replicator.pull({ wait: false });
    if (step.reply?.status !== 200) return;

    for (const write of [...step.reply.writesById.values()].flat()) this.writes.add(write);
    const wasQuick = this.#world.clock.nowMs() - step.startedMs < QUICK_REPLY_MS;
    if (wasQuick && step.clockErrorMs === this.#clockErrorMs) this.knowsTheTime = true;
  }

  async #send(app: App, path: string, init: RequestInit): Promise<Response> {
    const step = app.steps.get(path.split('/').at(-1) ?? '');
    const reply = await new Promise<Reply | undefined>((settle) => {
      if (this.isOnline) this.#world.network.add({ sender: this.name, path, init, writes: step?.writes ?? [], settle });
      else settle(undefined);
    });
    if (!reply || app.isDead) throw new TypeError('Network request failed');

    if (step) step.reply = reply;
    return new Response(reply.text, { status: reply.status });
  }

  #mortalDatabases(): Databases {
    return {
      remove: this.#files.remove,
      open: async (fileName) => {
        const connection = await this.#files.open(fileName);
        return {
          close: connection.close,
          query: (sql, params) => {
            this.statementsToLive -= 1;
            if (this.statementsToLive < 0) this.kill();
            return connection.query(sql, params);
          },
        };
      },
    };
  }
}
