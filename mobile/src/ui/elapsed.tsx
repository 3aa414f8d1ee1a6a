import { isForgotten } from '@journal/domain/check-in/timer';
import { plural } from '@journal/domain/text';
import { useSyncExternalStore, type ComponentProps, type ReactNode } from 'react';
import { useServices } from '../services.ts';
import { Text } from './text.tsx';

/** Well under a second, so that a late look never makes the timer skip one. Only a changed answer redraws. */
const LOOK_EVERY_MS = 250;

function watchClock(look: () => void): () => void {
  const interval = setInterval(look, LOOK_EVERY_MS);
  return () => clearInterval(interval);
}

export function useIsForgotten(startMs: number): boolean {
  const { clock } = useServices();
  return useSyncExternalStore(watchClock, () => isForgotten(startMs, clock.nowMs()));
}

/** The time since `startMs`, ticking: "12:05", "1:02:05". */
export function Elapsed({ startMs, ...props }: { startMs: number } & ComponentProps<typeof Text>): ReactNode {
  const { clock } = useServices();
  const seconds = useSyncExternalStore(watchClock, () => Math.max(0, Math.floor((clock.nowMs() - startMs) / 1000)));
  const minutes = Math.floor(seconds / 60);
  const hoursAndMinutes = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

  return (
    <Text aria-label={`${plural(minutes, 'minute')} so far`} {...props}>
      {`${hoursAndMinutes}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}

function twoDigits(count: number): string {
  return String(count).padStart(2, '0');
}
