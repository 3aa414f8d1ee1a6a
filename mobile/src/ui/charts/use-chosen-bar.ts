import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import type { GestureResponderHandlers } from 'react-native';
import { useServices } from '../../services.ts';
import type { Bar } from './bar.ts';

type ChosenBar = {
  chosen: Bar | undefined;
  /** For a view as wide as the bars, whose children take no touches. */
  touchHandlers: GestureResponderHandlers;
  /** For a screen reader. */
  step: (direction: 1 | -1) => void;
};

/** How far a finger may wander in a tap. */
const TAP_SLOP = 8;

/** A tap chooses a bar or lets it go, and a sideways slide runs along them. */
export function useChosenBar(bars: readonly Bar[], slotWidth: number): ChosenBar {
  const { haptics } = useServices();
  const touch = useRef({ startX: 0, startY: 0, isTap: true });
  // By name, so that the choice ends when the chart turns to other days.
  const [chosenName, setChosenName] = useState<string>();
  const chosenIndex = bars.findIndex(({ name }) => name === chosenName);

  function choose(index: number): void {
    const name = bars[clamp(index, 0, bars.length - 1)]?.name;
    if (name !== chosenName) haptics.selected();
    setChosenName(name);
  }

  // As with a button, the screen takes the touch away as soon as it starts to scroll.
  const touchHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      touch.current = { startX: pageX, startY: pageY, isTap: true };
    },
    onResponderMove({ nativeEvent: { pageX, pageY, locationX } }) {
      const sideways = Math.abs(pageX - touch.current.startX);
      const upOrDown = Math.abs(pageY - touch.current.startY);
      if (Math.max(sideways, upOrDown) > TAP_SLOP) touch.current.isTap = false;
      if (!touch.current.isTap && sideways > upOrDown) choose(Math.floor(locationX / slotWidth));
    },
    onResponderRelease({ nativeEvent: { locationX } }) {
      if (!touch.current.isTap) return;

      const index = Math.floor(locationX / slotWidth);
      if (index === chosenIndex) setChosenName(undefined);
      else choose(index);
    },
  };

  return { chosen: bars[chosenIndex], touchHandlers, step: (direction) => choose(chosenIndex + direction) };
}
