import { z } from 'zod';
import { defineSetting } from './settings.ts';

const runningTimerSchema = z.object({ memberId: z.string(), startMs: z.number() });

export type RunningTimer = z.infer<typeof runningTimerSchema>;

/** Only the start is stored, so the timer runs on while the phone is locked or the app is dead. */
export const RUNNING_TIMER = defineSetting('runningTimer', runningTimerSchema.nullable(), null);
