// What `npm run dev` runs: the dev server in this process, and Metro beside it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { folderStore } from '../server/src/files/folder-store.ts';
import { listen, type RunningServer } from '../server/src/start-server.ts';
import { ensureDevDatabase, SetupError } from './database.ts';
import { SAMPLE_EMAIL, seedSampleFamily } from './sample-family/seed.ts';
import { printingMailer } from './server-stand-ins/printing-mailer.ts';
import { buildDevApp } from './server.ts';

const SERVER_PORT = process.env.DEV_SERVER_PORT ?? '8787';
const METRO_PORT = process.env.DEV_METRO_PORT ?? '8081';

async function startDevServer(): Promise<RunningServer> {
  // On every interface, so that a phone on the same network can reach it.
  const settings = {
    DATABASE_URL: await ensureDevDatabase(process.env.DATABASE_URL),
    HOST: '0.0.0.0',
    PORT: SERVER_PORT,
  };
  const files = folderStore(join(import.meta.dirname, 'data'));
  const app = await buildDevApp(settings, { mailer: printingMailer(), files });
  await seedSampleFamily(app);

  return listen(app).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new SetupError(`Port ${SERVER_PORT} is taken: stop what uses it, or set DEV_SERVER_PORT and DEV_METRO_PORT.`);
  });
}

/** Metro gets the terminal, for its QR code and its keys. Resolves when it has ended. */
async function runMetro(): Promise<void> {
  const expo = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const metro = spawn(process.execPath, [expo, 'start', '--dev-client', '--offline', '--port', METRO_PORT], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: SERVER_PORT },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

  await once(metro, 'exit');
  process.exitCode = metro.exitCode ?? 0;
}

try {
  const server = await startDevServer();
  console.log(`
  In a browser   http://localhost:${METRO_PORT}
  On a phone     Open the development build, on the same network as this computer.
  Sign in        ${SAMPLE_EMAIL} has a Premium family with over a year of reading. Any other address starts fresh.
                 Sign-in codes are printed here.
`);
  await runMetro();
  await server.close();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
