import { noop } from 'es-toolkit';
import { newOwner, parentAt, type Parent } from '../../server/test/sign-in.ts';
import type { DeployedServer } from './deployment.ts';

/** Gives up only just before the test would, so a slow machine fails nothing. */
export function until(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 50_000, interval: 10 });
}

export function timesLogged(server: DeployedServer, text: string) {
  return server.logLines.filter((line) => line.includes(text)).length;
}

/** Resolves once this server holds a pull of the parent's. */
export async function startWaiting(server: DeployedServer, parent: Parent) {
  const phone = parentAt(server, parent);
  const pullsBefore = timesLogged(server, '/sync/pull');
  const { seq } = await phone.pull();

  const reply = phone.pull({ afterSeq: seq, wait: true });
  // A test may end the server without having looked at the reply.
  reply.catch(noop);
  await until(() => timesLogged(server, '/sync/pull') >= pullsBefore + 2);

  // This one takes the same steps behind the waiting pull, which by then has found no news.
  await phone.pull({ afterSeq: seq });
  return { reply };
}

/**
 * A pull reads again when its time is up, so news in its reply does not show that it was woken. Answering ahead of a
 * quiet family's older pull does. Otherwise this gives that family's empty reply.
 */
export async function startWaitingToBeWoken(server: DeployedServer, parent: Parent) {
  const quiet = await startWaiting(server, await newOwner(server));
  const waiting = await startWaiting(server, parent);
  return { reply: Promise.race([quiet.reply, waiting.reply]) };
}
