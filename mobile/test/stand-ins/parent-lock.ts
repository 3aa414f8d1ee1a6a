import type { ParentLock, UnlockOutcome } from '../../src/ports/parent-lock.ts';

export type TestParentLock = ParentLock & {
  /** How every prompt ends from now on. It starts as `unlocked`, and `unavailable` is a phone with no passcode. */
  willAnswer: (outcome: UnlockOutcome) => void;
  /** The reason that each prompt gave. */
  prompts: string[];
};

export function testParentLock(): TestParentLock {
  const prompts: string[] = [];
  let answer: UnlockOutcome = 'unlocked';

  return {
    isAvailable: async () => answer !== 'unavailable',
    async unlock(reason) {
      if (answer !== 'unavailable') prompts.push(reason);
      return answer;
    },
    willAnswer(outcome) {
      answer = outcome;
    },
    prompts,
  };
}
