import type { Clock } from '../../ports/clock.ts';
import type { PhotoFiles } from '../../ports/files.ts';
import type { Monitor } from '../../ports/monitor.ts';

export type PhotoServices = { clock: Clock; monitor: Monitor; newId: () => string; photoFiles: PhotoFiles };
