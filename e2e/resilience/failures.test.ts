import { difference, range } from 'es-toolkit';
import { clientOf } from '../../server/test/client.ts';
import { newOwner, type Parent } from '../../server/test/sign-in.ts';
import { createDeployment, type DeployedServer, type Deployment } from './deployment.ts';
import { keepPulling, keepSaving, newCheckIn } from './phones.ts';
import { startWaiting, startWaitingToBeWoken, until } from './waiting.ts';

let deployment: Deployment;
let server: DeployedServer;
let parent: Parent;

beforeEach(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  parent = await newOwner(server);
});
afterEach(() => deployment.remove());

/** Four phones save and a fifth follows them, before, during and after the mishap. Gives the saves that it missed. */
async function savesLostThrough(mishap: () => Promise<unknown>) {
  const traffic = new AbortController();
  onTestFinished(() => traffic.abort());
  const writers = range(4).map(() => keepSaving(parent, traffic.signal));
  const follower = keepPulling(parent, traffic.signal);
  const acknowledged = () => writers.flatMap((writer) => [...writer.doneAtMs.keys()]);

  async function followFortyMore() {
    const target = follower.doneAtMs.size + 40;
    await until(() => follower.doneAtMs.size >= target);
  }

  await followFortyMore();
  await mishap();
  await until(() => writers.some((writer) => writer.errors.length > 0));
  await followFortyMore();

  // Documents arrive in order, so once the follower has a later save, it has all that it will ever get of these.
  const saves = acknowledged();
  const later = newCheckIn(parent);
  await parent.push([later]);
  await until(() => follower.doneAtMs.has(later.id));
  return difference(saves, [...follower.doneAtMs.keys()]);
}

const isHealthy = async () => (await clientOf(server)('GET', '/health')).status === 200;

/** As a restart of PostgreSQL looks to the server: its connections end, and for a while no new one gets in. */
async function interruptDatabase() {
  await deployment.database.allowConnections(false);
  await deployment.database.cutConnections();
  await until(async () => !(await isHealthy()));

  await deployment.database.allowConnections(true);
  await until(isHealthy);
}

test('no acknowledged save is lost when the server is killed under load', async () => {
  const lost = await savesLostThrough(async () => {
    await server.stop('SIGKILL');
    await deployment.startServer({ PORT: new URL(server.url).port });
  });

  expect(lost).toEqual([]);
});

test('no acknowledged save is lost when the database connections are cut under load', async () => {
  expect(await savesLostThrough(interruptDatabase)).toEqual([]);
});

test('saves wake waiting pulls again after the database connections were cut', async () => {
  const earlier = await startWaiting(server, parent);
  await interruptDatabase();
  // The server ends every wait once it is listening again, since it may have missed news.
  await Promise.allSettled([earlier.reply]);
  const checkIn = newCheckIn(parent);
  const { reply } = await startWaitingToBeWoken(server, parent);

  await parent.push([checkIn]);

  expect((await reply).documents).toEqual([checkIn]);
});

test('SIGTERM answers a waiting pull and exits cleanly', async () => {
  const { reply } = await startWaiting(server, parent);

  const exitCode = await server.stop('SIGTERM');

  expect((await reply).documents).toEqual([]);
  expect(exitCode).toBe(0);
});
