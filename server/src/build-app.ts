import { fastifyCompress } from '@fastify/compress';
import { fastify } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Config } from './config.ts';
import { closeContext, createContext, openContext } from './context.ts';
import type { App } from './http/app.ts';
import { refuseUnknownRoute, replyWithError } from './http/error-replies.ts';
import { drainOnClose } from './http/drain.ts';
import { loggerOptions } from './http/logging.ts';
import { compileValidator } from './http/validation.ts';
import { startWorkers } from './jobs/workers.ts';
import { registerRoutes } from './routes.ts';
import type { Services } from './services.ts';

/** The whole server, migrated and working on its jobs but not yet listening. Plugins can still be added. */
export async function buildApp(config: Config, services: Services): Promise<App> {
  const app = fastify({
    logger: loggerOptions(config, services),
    trustProxy: config.TRUSTED_PROXIES,
    // The time to receive a request, which a photo on a poor connection needs. A pull's wait is not part of it.
    requestTimeout: 5 * 60_000,
    // Ends a connection on which nothing moves, such as a stalled download.
    connectionTimeout: 2 * 60_000,
    frameworkErrors: replyWithError,
    return503OnClosing: false,
    // One document with such a key must not fail a whole push. Zod drops the keys elsewhere, and sync refuses it.
    onProtoPoisoning: 'ignore',
    onConstructorPoisoning: 'ignore',
  }).withTypeProvider<ZodTypeProvider>();

  const context = createContext(config, services, app.log);
  try {
    await openContext(context);
    await startWorkers(context);
  } catch (error) {
    await closeContext(context);
    throw error;
  }

  app.decorate('context', context);
  drainOnClose(app);
  app.addHook('preClose', () => context.news.close());
  app.addHook('onClose', () => closeContext(context));

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(refuseUnknownRoute);

  // On a journal, level 4 takes half the time of the default and comes out 3% larger.
  const zlibOptions = { level: 4, chunkSize: 64 * 1024 };
  app.register(fastifyCompress, { encodings: ['gzip'], zlibOptions, globalDecompression: false });

  // The phone keeps its own copies, and erases them at sign-out. No HTTP cache, there or on the way, may keep another.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });

  registerRoutes(app, context);
  return app;
}
