import { DAY_MS, HOUR_MS } from '@journal/domain/days';
import type { Message } from './simulated-network.ts';
import type { SimulatedPhone } from './simulated-phone.ts';
import { addAgain, create, discardRefusals, edit, fixRefusal, remove, shelveAutomatically } from './user-actions.ts';
import { pick, type World } from './world.ts';

/** Resolves to its line in the story, or to undefined if it could not happen just now. */
type Event = (world: World) => Promise<string | undefined>;

function byUser(verb: string, act: (world: World, phone: SimulatedPhone) => Promise<string | undefined>): Event {
  return async (world) => {
    const phone = world.random.helpers.arrayElement(world.phones);
    try {
      const detail = await act(world, phone);
      return detail && `${phone.name} ${verb} ${detail}`;
    } catch (error) {
      if (!phone.app.isDead) throw error;
      return `${phone.name} dies as it ${verb} something`;
    }
  };
}

function toPhone(words: string, act: (phone: SimulatedPhone, world: World) => unknown): Event {
  return async (world) => {
    const phone = world.random.helpers.arrayElement(world.phones);
    act(phone, world);
    return `${phone.name} ${words}`;
  };
}

function toMessage(
  among: (world: World) => Message[],
  words: string,
  act: (message: Message, world: World) => unknown,
): Event {
  return async (world) => {
    const message = pick(world, among(world));
    if (!message) return undefined;

    await act(message, world);
    return `${message.sender}'s ${message.path.split('/').at(-1)} ${words} ${message.reply?.status ?? ''}`.trim();
  };
}

function toWorld(words: string, act: (world: World) => unknown): Event {
  return async (world) => {
    await act(world);
    return words;
  };
}

const requests = ({ network }: World) => network.requests;
const replies = ({ network }: World) => network.replies;
const pastWrites = ({ pastRequests }: World) => pastRequests.filter(({ path }) => !path.endsWith('/pull'));

export const requestArrives = toMessage(requests, 'is answered with', async (message, { pastRequests, server }) => {
  pastRequests.push({ ...message });
  message.reply = await server.answer(message);
});

export const replyArrives = toMessage(replies, 'gets its reply of', (message, { network }) =>
  network.handOver(message),
);

const requestIsLost = toMessage(requests, 'is lost', (message, { network, pastRequests }) => {
  pastRequests.push(message);
  network.lose(message);
});

const phoneGoesOffline = toPhone('goes offline', (phone, { network }) => {
  phone.isOnline = false;
  network.loseAllOf(phone.name);
});

const phoneIsDoomed = toPhone('will soon be killed', (phone, { random }) => {
  phone.statementsToLive = random.number.int(30);
});

const clockIsSet = toPhone('has its clock set', (phone, { random }) => {
  phone.setClockError(random.helpers.arrayElement([-DAY_MS, 0, DAY_MS]));
});

const phoneIsRestored: Event = async (world) => {
  const phone = world.random.helpers.arrayElement(world.phones);
  const backup = pick(world, phone.backups);
  if (backup) phone.restore(backup);
  return backup && `${phone.name} is restored from backup ${phone.backups.indexOf(backup) + 1}`;
};

const serverIsRestored: Event = async (world) => {
  const copy = pick(world, world.server.copies);
  if (copy) await world.server.restore(copy);
  return copy && `The server is restored from copy ${world.server.copies.indexOf(copy) + 1}`;
};

export const EVENTS: { weight: number; value: Event }[] = [
  { weight: 50, value: byUser('creates', create) },
  { weight: 130, value: byUser('edits', edit) },
  { weight: 15, value: byUser('deletes', remove) },
  { weight: 15, value: byUser('brings back', addAgain) },
  { weight: 20, value: byUser('shelves', shelveAutomatically) },
  { weight: 10, value: byUser('fixes', fixRefusal) },
  { weight: 15, value: byUser('discards', discardRefusals) },

  { weight: 90, value: toPhone('pushes', (phone) => phone.begin('push')) },
  { weight: 90, value: toPhone('pulls', (phone) => phone.begin('pull')) },
  { weight: 230, value: requestArrives },
  { weight: 200, value: replyArrives },

  { weight: 15, value: requestIsLost },
  { weight: 20, value: toMessage(replies, 'loses its reply of', (message, { network }) => network.lose(message)) },
  { weight: 15, value: toMessage(pastWrites, 'turns up again', (message, { server }) => server.answer(message)) },
  { weight: 8, value: phoneGoesOffline },
  { weight: 30, value: toPhone('goes online', (phone) => (phone.isOnline = true)) },
  { weight: 12, value: phoneIsDoomed },
  { weight: 6, value: clockIsSet },
  {
    weight: 10,
    value: toWorld('A while passes', ({ clock, random }) => clock.advance(random.number.int(HOUR_MS / 4))),
  },

  { weight: 8, value: toPhone('is backed up', (phone) => phone.backUp()) },
  { weight: 4, value: phoneIsRestored },
  { weight: 6, value: toWorld('The server is copied', ({ server }) => server.takeCopy()) },
  { weight: 3, value: serverIsRestored },
  { weight: 1, value: toWorld('The server restarts', ({ server }) => server.real.restart()) },
];
