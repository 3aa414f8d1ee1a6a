import { setImmediate } from 'node:timers/promises';
import { testClock } from '../../mobile/test/stand-ins/clock.ts';
import { startRestartableServer } from '../sync/support/restartable-server.ts';
import { problemsAtRest } from './checks.ts';
import { EVENTS, replyArrives, requestArrives } from './events.ts';
import { discardRefusals } from './user-actions.ts';
import { createWorld, type World } from './world.ts';

const EVENTS_PER_RUN = 600;

/** Enough to find a restore out, push everything, have refusals discarded and hear from the other phones. */
const CALM_ROUNDS = 4;

export type Run = { story: string[]; problems: string[] };

/** Nothing in a run moves but by a seeded choice, so a seed tells the same story every time. */
export async function startSimulator() {
  const clock = testClock();
  const server = await startRestartableServer({ clock });

  async function run(seed: number): Promise<Run> {
    const world = await createWorld(server, clock, seed);
    try {
      for (let count = 0; count < EVENTS_PER_RUN; count++) {
        await happen(world, world.random.helpers.weightedArrayElement(EVENTS));
      }
      await calmDown(world);
      world.problems.push(...(await problemsAtRest(world)));
    } catch (error) {
      world.problems.push(error instanceof Error ? String(error.stack) : String(error));
    }

    for (const phone of world.phones) world.network.loseAllOf(phone.name);
    await world.server.erase();
    return { story: world.story, problems: world.problems };
  }

  return { run, close: () => server.close() };
}

async function happen(world: World, event: (world: World) => Promise<string | undefined>): Promise<void> {
  world.clock.advance(world.random.number.int({ min: 100, max: 2_000 }));
  const line = await event(world);
  if (line) world.story.push(line);
  await letPhonesWork(world);
}

/** A phone's work takes only promises, so one turn of the event loop brings each to its next request or its end. */
async function letPhonesWork({ phones, story }: World): Promise<void> {
  await setImmediate();

  for (const phone of phones.filter(({ app }) => app.isDead)) {
    story.push(`${phone.name} starts again`);
    await phone.launch();
  }
}

async function calmDown(world: World): Promise<void> {
  world.story.push('The faults end');
  for (const phone of world.phones) Object.assign(phone, { isOnline: true, statementsToLive: Infinity });
  await deliverEverything(world);

  for (let round = 0; round < CALM_ROUNDS; round++) {
    for (const phone of world.phones) {
      for (const step of ['pull', 'push'] as const) {
        phone.begin(step);
        await deliverEverything(world);
      }
      await discardRefusals(world, phone);
    }
  }
}

async function deliverEverything(world: World): Promise<void> {
  await letPhonesWork(world);

  while (world.network.requests.length + world.network.replies.length > 0) {
    await happen(world, requestArrives);
    await happen(world, replyArrives);
  }
}
