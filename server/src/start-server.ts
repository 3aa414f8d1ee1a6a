import { buildApp } from './build-app.ts';
import type { Config } from './config.ts';
import type { Context } from './context.ts';
import type { App } from './http/app.ts';
import type { Services } from './services.ts';

export type RunningServer = {
  url: string;
  context: Context;
  /** Answers waiting pulls, lets other requests and jobs finish, and lets go of the database. */
  close: () => Promise<void>;
};

export async function startServer(config: Config, services: Services): Promise<RunningServer> {
  return listen(await buildApp(config, services));
}

export async function listen(app: App): Promise<RunningServer> {
  const { context } = app;
  try {
    const url = await app.listen({ host: context.config.HOST, port: context.config.PORT });
    return { url, context, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
