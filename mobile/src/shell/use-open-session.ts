import { useEffect, useState } from 'react';
import { useServices } from '../services.ts';
import { createSession, type Session } from '../sync/session.ts';

/** The app's one session. A failure to open it goes to the error boundary, which can try again. */
export function useOpenSession(): Session {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    session.open().catch((cause: unknown) => setFailure(new Error('The session did not open.', { cause })));
    return () => void session.close();
  }, [session]);

  if (failure) throw failure;
  return session;
}
