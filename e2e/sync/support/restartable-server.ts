import { createTestDatabase, type TestDatabase } from '../../../server/test/database.ts';
import { createTestFiles } from '../../../server/test/test-files.ts';
import { startTestServer, type TestServer, type TestServerOptions } from '../../../server/test/test-server.ts';

export type RestartableServer = Awaited<ReturnType<typeof startRestartableServer>>;

/** The real server, with what an operator can do to it. */
export async function startRestartableServer(services: TestServerOptions['services'] = {}) {
  const { files, remove: removeFiles } = await createTestFiles();
  let database = await createTestDatabase();
  const databases = [database];
  let server: TestServer | undefined;

  function running(): TestServer {
    if (!server) throw new TypeError('The server is down.');
    return server;
  }

  async function start(): Promise<void> {
    server = await startTestServer({ database, services: { files, ...services } });
  }

  async function stop(): Promise<void> {
    const stopping = running().close();
    server = undefined;
    await stopping;
  }

  await start();
  return {
    running,
    get url() {
      return running().url;
    },
    async restart() {
      await stop();
      await start();
    },
    async copyDatabase() {
      await stop();
      const copy = await createTestDatabase(database);
      databases.push(copy);
      await start();
      return copy;
    },
    /** With no copy, it starts on an empty database. */
    async restore(copy?: TestDatabase) {
      await stop();
      database = await createTestDatabase(copy);
      databases.push(database);
      await start();
    },
    async close() {
      await stop();
      await Promise.all([removeFiles(), ...databases.map(({ drop }) => drop())]);
    },
  };
}
