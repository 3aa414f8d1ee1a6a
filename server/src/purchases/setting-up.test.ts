import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fastify } from 'fastify';
import { readSettings } from '../config.ts';
import { appStores } from './app-stores.ts';
import { storeSettingsSchema } from './settings.ts';
import { inDays } from '../../test/purchases/buying.ts';
import { appleTransaction, testApple } from '../../test/purchases/test-apple.ts';

async function fileWith(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'journal-store-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'file'), content);
  return join(folder, 'file');
}

async function startBrokenService() {
  const app = fastify().addHook('onRequest', async (_request, reply) => reply.code(503).send());
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

const storesFrom = (environment: NodeJS.ProcessEnv) => appStores(readSettings(storeSettingsSchema, environment));

test('without settings there are no stores', () => {
  expect(storesFrom({ APPLE_BUNDLE_ID: '' })).toEqual({});
});

test('a store that is half set up names what is missing', () => {
  expect(() => storesFrom({ APPLE_BUNDLE_ID: 'com.example.journal' })).toThrow('APPLE_APP_ID is missing.');
});

test.each(['APPLE_ROOT_CERTIFICATE_FILES', 'GOOGLE_PLAY_KEY_FILE'])('a wrong file in %s is named', async (name) => {
  const path = await fileWith('<html>');

  expect(() => storesFrom({ [name]: path })).toThrow(`- ${name}: ${path} cannot be read as`);
});

test('Google’s settings switch on Google alone', async () => {
  const stores = storesFrom({
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.journal',
    GOOGLE_PLAY_KEY_FILE: await fileWith(JSON.stringify({ client_email: 'play@example.com', private_key: 'unused' })),
    GOOGLE_PLAY_PUSH_AUDIENCE: 'https://journal.example',
    GOOGLE_PLAY_PUSH_ACCOUNT: 'push@example.com',
  });

  expect(stores).toEqual({ google: expect.anything() });
});

test('when Apple cannot be asked about its certificates, a proof is neither believed nor refused', async () => {
  const apple = testApple({ revocationUrl: await startBrokenService() });
  const transaction = appleTransaction({ expiresDate: inDays(30) });
  const stores = storesFrom({
    APPLE_BUNDLE_ID: transaction.bundleId,
    APPLE_APP_ID: '1234',
    APPLE_ROOT_CERTIFICATE_FILES: await fileWith(apple.rootCertificate),
  });

  await expect(stores.apple.verifyProof(await apple.sign(transaction))).rejects.toThrow();
});

test('the operator can refuse sandbox purchases', async () => {
  const apple = testApple();
  const proof = await apple.sign(appleTransaction({ environment: 'Sandbox', expiresDate: inDays(1) }));

  expect(await apple.store({ acceptsSandbox: false }).verifyProof(proof)).toBe('invalid');
});
