import { useCallback } from 'react';
import { useServices } from '../services.ts';
import { ApiError } from '../sync/http.ts';

/** Throw this to stop an action with words for the user. */
export class UserError extends Error {
  override readonly name = 'UserError';
}

const LOCAL_FAILURE = 'Your phone could not finish this. It may be out of space: free some and try again.';

/** Turns what an action threw into words for the user, and reports what we did not expect. */
export function useExplainFailure(): (error: unknown) => string {
  const { haptics, monitor } = useServices();

  return useCallback(
    (error) => {
      haptics.failed();
      if (error instanceof ApiError || error instanceof UserError) return error.message;

      monitor.report('store', error);
      return LOCAL_FAILURE;
    },
    [haptics, monitor],
  );
}
