import { useEffect, useState } from 'react';
import { useServices } from '../services.ts';
import type { PermissionName } from './permissions.ts';

export type PermissionStatus = 'asking' | 'granted' | 'denied';

/** Asks as the component appears, and follows what the user then changes in Settings. */
export function usePermission(name: PermissionName): PermissionStatus {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('asking');

  useEffect(() => {
    const follow = (isGranted: boolean): void => setStatus(isGranted ? 'granted' : 'denied');

    permissions.request(name).then(follow, () => follow(false));
    return permissions.watch(name, follow);
  }, [permissions, name]);

  return status;
}
