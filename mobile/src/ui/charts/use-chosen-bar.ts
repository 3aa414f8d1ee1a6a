import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useServices } from '../../services.ts';
import type { Bar } from './bar.ts';

type ChosenBar = {
  chosen: Bar | undefined;
  gesture: ComposedGesture;
  /** For a screen reader. */
  step: (direction: 1 | -1) => void;
};

const SLOP = 8;

/** A tap chooses a bar or lets it go, and a sideways slide runs along them. Up or down is left to the screen. */
export function useChosenBar(bars: readonly Bar[], slotWidth: number): ChosenBar {
  const { haptics } = useServices();
  // By name, so that the choice ends when the chart turns to other days.
  const [chosenName, setChosenName] = useState<string>();
  const chosenIndex = bars.findIndex(({ name }) => name === chosenName);

  function choose(index: number): void {
    const name = bars[clamp(index, 0, bars.length - 1)]?.name;
    if (name !== chosenName) haptics.selected();
    setChosenName(name);
  }

  function tapAt(x: number): void {
    const index = Math.floor(x / slotWidth);
    if (index === chosenIndex) setChosenName(undefined);
    else choose(index);
  }

  const tap = useTapGesture({ runOnJS: true, maxDistance: SLOP, onActivate: ({ x }) => tapAt(x) });
  const slide = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({ x }) => choose(Math.floor(x / slotWidth)),
  });
  const gesture = useCompetingGestures(tap, slide);

  return { chosen: bars[chosenIndex], gesture, step: (direction) => choose(chosenIndex + direction) };
}
