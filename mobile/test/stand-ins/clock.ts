import { instantOf, type WallTime } from '@journal/domain/days';
import { zoneNamed } from '../../src/device/clock/zones.ts';
import type { Clock } from '../../src/ports/clock.ts';

export type TestClock = Clock & {
  /** Moves to the instant at which the present zone's clocks show `wallTime`. */
  set: (wallTime: WallTime) => void;
  /** Like a flight: the instant stays, and the clocks read differently. Takes a name such as "Asia/Shanghai". */
  setZone: (name: string) => void;
  advance: (durationMs: number) => void;
};

/** It stands still at 20:00 on Tuesday 2 March 2027 in London, whatever the machine's zone. */
export function testClock(): TestClock {
  let zone = zoneNamed('Europe/London');
  let nowMs = instantOf('2027-03-02T20:00', zone);

  return {
    nowMs: () => nowMs,
    zone: (instantMs) => zone(instantMs),
    set(wallTime) {
      nowMs = instantOf(wallTime, zone);
    },
    setZone(name) {
      zone = zoneNamed(name);
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
