import { IS_PARENT_LOCK_ON } from '../src/journal/parent-lock.ts';
import type { Store } from '../src/store/store.ts';

/** For `openApp`'s `prepare`. */
export function turnParentLockOn(store: Store) {
  return store.write(({ saveSetting }) => saveSetting(IS_PARENT_LOCK_ON, true));
}
