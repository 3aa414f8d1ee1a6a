import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { serverForThisTest } from '../test/server-fixtures.ts';
import { newOwner, parentAt } from '../test/sign-in.ts';
import { TEST_SETTINGS } from '../test/test-server.ts';

function runMain(env: Record<string, string>) {
  const child = spawn(process.execPath, [`${import.meta.dirname}/main.ts`], { env });
  onTestFinished(() => void child.kill('SIGKILL'));

  const lines: string[] = [];
  createInterface(child.stdout).on('line', (line) => lines.push(line));
  const logged = (pattern: RegExp) => vi.waitUntil(() => lines.join().match(pattern)?.[0], { timeout: 50_000 });
  return { child, logged, exitCode: once(child, 'exit').then(([code]: unknown[]) => code) };
}

test('without its settings the server names them and exits', async () => {
  const { child, exitCode } = runMain({});

  expect(await text(child.stderr)).toMatch(/DATABASE_URL is missing.*JWT_SECRET is missing.*SMTP_URL is missing/s);
  expect(await exitCode).toBe(1);
});

test('SIGTERM answers a waiting pull and exits cleanly', async () => {
  const signInServer = await serverForThisTest();
  const { child, logged, exitCode } = runMain({
    ...TEST_SETTINGS,
    DATABASE_URL: signInServer.database.url,
    LOG_LEVEL: 'info',
    SMTP_URL: 'smtp://never-used.invalid',
    MAIL_FROM: 'hello@example.com',
  });
  const parent = parentAt({ url: await logged(/http:[^"]+/) }, await newOwner(signInServer));
  const waiting = parent.pull({ wait: true });
  await logged(/sync\/pull/);

  child.kill('SIGTERM');

  expect((await waiting).documents).toEqual([]);
  expect(await exitCode).toBe(0);
});
