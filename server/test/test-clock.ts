import type { Clock } from '../src/services.ts';

/** Runs with the real clock, and can be put forward. */
export class TestClock implements Clock {
  #aheadMs = 0;

  nowMs(): number {
    return Date.now() + this.#aheadMs;
  }

  advance(durationMs: number): void {
    this.#aheadMs += durationMs;
  }

  reset(): void {
    this.#aheadMs = 0;
  }
}
