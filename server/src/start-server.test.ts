import { clientOf } from '../test/client.ts';
import { aBook } from '../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, startWaitingPull } from '../test/inspect.ts';
import { databaseForThisTest, serverForThisFile, serverForThisTest } from '../test/server-fixtures.ts';
import { newOwner, parentAt } from '../test/sign-in.ts';
import { lockFamily } from './families/family.ts';

const server = await serverForThisFile();
const EVENTUALLY = { timeout: 15_000 };

const healthOf = async (target: { url: string }) => (await clientOf(target)('GET', '/health')).status;

test('two servers can start together on an empty database', async () => {
  const database = await databaseForThisTest();

  const servers = await Promise.all([serverForThisTest({ database }), serverForThisTest({ database })]);

  expect(await Promise.all(servers.map(healthOf))).toEqual([200, 200]);
});

test('closing answers a waiting pull', BEFORE_THE_WAIT_ENDS, async () => {
  const closing = await serverForThisTest({ database: server.database });
  const { reply } = await startWaitingPull(closing, await newOwner(closing));

  await closing.close();

  expect(await reply).toMatchObject({ status: 200, body: { documents: [] } });
});

test('a database that has lost an account asks for a sign-in, so that the phone keeps its journal', async () => {
  const parent = parentAt(await serverForThisTest(), await newOwner(server));

  expect((await parent.sendToFamily('GET', '/adults')).error?.code).toBe('sign-in-expired');
});

describe('when its database connections are cut', () => {
  afterEach(async () => {
    await server.database.allowConnections(true);
    await vi.waitUntil(async () => (await healthOf(server)) === 200, EVENTUALLY);
  });

  test('a waiting pull is still woken', BEFORE_THE_WAIT_ENDS, async () => {
    const parent = await newOwner(server);
    const { reply } = await startWaitingPull(server, parent);
    const book = aBook(parent);

    await server.database.cutConnections();
    await vi.waitFor(() => parent.push([book]), EVENTUALLY);

    expect((await reply).status).toBe(200);
  });

  test('a transaction that was under way fails, and the server lives on', async () => {
    const { family } = await newOwner(server);

    const transaction = server.context.db.transaction().execute(async (trx) => {
      await server.database.cutConnections();
      await lockFamily(trx, family.id);
    });

    await expect(transaction).rejects.toThrow();
    await expect.poll(() => healthOf(server), EVENTUALLY).toBe(200);
  });

  test('a phone is told to try again, and not that it has lost its family', async () => {
    const parent = await newOwner(server);

    await server.database.allowConnections(false);
    await server.database.cutConnections();

    expect((await parent.sendToFamily('GET', '/adults')).error?.code).toBe('unavailable');
  });

  test('the health check fails for as long as the database is away', async () => {
    await server.database.allowConnections(false);
    await server.database.cutConnections();

    expect(await healthOf(server)).toBe(503);
  });
});
