import type { Haptics } from '../../src/ports/controls.ts';

export type TestHaptics = Haptics & { played: (keyof Haptics)[] };

export function testHaptics(): TestHaptics {
  const played: (keyof Haptics)[] = [];

  return {
    played,
    selected: () => played.push('selected'),
    saved: () => played.push('saved'),
    celebrated: () => played.push('celebrated'),
    failed: () => played.push('failed'),
  };
}
