import { SimpleFaker } from '@faker-js/faker';
import type { TestClock } from '../../mobile/test/stand-ins/clock.ts';
import { newOwner, newPartner } from '../../server/test/sign-in.ts';
import type { RestartableServer } from '../sync/support/restartable-server.ts';
import { SimulatedNetwork, type Message } from './simulated-network.ts';
import { SimulatedPhone } from './simulated-phone.ts';
import { SimulatedServer } from './simulated-server.ts';

export type World = {
  random: SimpleFaker;
  /** The true time, which is also the server's. */
  clock: TestClock;
  network: SimulatedNetwork;
  server: SimulatedServer;
  phones: SimulatedPhone[];
  /** Requests that have left the network, lost or not. Any of them may turn up at the server again. */
  pastRequests: Message[];
  story: string[];
  problems: string[];
};

/** A new family of three adults, each with a phone. */
export async function createWorld(real: RestartableServer, clock: TestClock, seed: number): Promise<World> {
  clock.set('2027-03-02T20:00');
  const owner = await newOwner(real.running());
  const adults = [owner, await newPartner(real.running(), owner), await newPartner(real.running(), owner)];

  const surroundings = { clock, network: new SimulatedNetwork(), problems: [] };
  const phones = adults.map(
    ({ account, refreshToken, family }, index) =>
      new SimulatedPhone(`Phone ${index + 1}`, surroundings, { account, refreshToken, family }),
  );
  for (const phone of phones) await phone.launch();

  const random = new SimpleFaker();
  random.seed(seed);
  return {
    ...surroundings,
    random,
    phones,
    server: new SimulatedServer(real, owner.family.id),
    pastRequests: [],
    story: [],
  };
}

export function pick<Item>({ random }: World, items: readonly Item[]): Item | undefined {
  return items.length > 0 ? random.helpers.arrayElement(items) : undefined;
}
