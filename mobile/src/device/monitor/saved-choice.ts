import { File, Paths } from 'expo-file-system';
import type { Monitor } from '../../ports/monitor.ts';
import { removeIfPresent } from '../files/temporary-files.ts';

const optOutFile = (): File => new File(Paths.document, 'no-error-reports');

/** An empty file, because a launch can look for one before anything else starts and before anyone has signed in. */
export const savedChoice: Pick<Monitor, 'isEnabled' | 'setEnabled'> = {
  isEnabled: () => !optOutFile().exists,
  setEnabled(isEnabled) {
    if (isEnabled) removeIfPresent(optOutFile());
    else optOutFile().create({ overwrite: true });
  },
};
