import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { ParentLock } from '../ports/parent-lock.ts';

// `isEnrolledAsync` knows only of faces and fingerprints, and a passcode alone is enough for us.
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceParentLock: ParentLock = {
  isAvailable,
  async unlock(reason) {
    if (!(await isAvailable())) return 'unavailable';

    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? 'unlocked' : 'refused';
  },
};
