import type { Disk } from 'flydrive';
import type { Catalogue } from './catalogue/catalogue.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Stores } from './purchases/store.ts';

export type Clock = {
  nowMs(): number;
};

export const systemClock: Clock = { nowMs: Date.now };

/** What an entry point hands in. */
export type Services = {
  clock: Clock;
  mailer: Mailer;
  /** Holds photos and backups. */
  files: Disk;
  stores: Stores;
  catalogue: Catalogue;
  /** Takes the log, a line of JSON at a time. Standard output if absent. */
  logStream?: { write(line: string): void };
};
