import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

test('without its settings the server names them all, a store’s included, and exits', async () => {
  const env = { APPLE_BUNDLE_ID: 'com.example.journal' };

  const running = promisify(execFile)(process.execPath, [`${import.meta.dirname}/main.ts`], { env });

  await expect(running).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/JWT_SECRET is missing.*SMTP_URL is missing.*APPLE_APP_ID is missing/s),
  });
});
