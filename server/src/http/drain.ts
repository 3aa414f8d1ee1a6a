import type { App } from './app.ts';

const DRAIN_TIMEOUT_MS = 5_000;

/** When the app closes, requests under way get a few seconds to finish, and no connection is kept alive after. */
export function drainOnClose(app: App): void {
  let isClosing = false;

  app.addHook('preClose', (done) => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
