import { z } from 'zod';
import { defineSetting } from './settings.ts';

const runningTimerSchema = z.object({
  memberId: z.string(),
  startMs: z.number(),
  /** Set from Stop until the reading is saved or discarded. */
  stoppedMs: z.number().optional(),
});

export type RunningTimer = z.infer<typeof runningTimerSchema>;

/** It is computed from its start, so the timer runs on while the phone is locked or the app is dead. */
export const RUNNING_TIMER = defineSetting('runningTimer', runningTimerSchema.nullable(), null);
