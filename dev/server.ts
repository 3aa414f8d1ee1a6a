import { randomUUID } from 'node:crypto';
import { fastifyCors } from '@fastify/cors';
import { buildApp } from '../server/src/build-app.ts';
import { readConfig } from '../server/src/config.ts';
import type { App } from '../server/src/http/app.ts';
import { systemClock, type Services } from '../server/src/services.ts';
import { fakeStores } from './server-stand-ins/fake-stores.ts';
import { sampleCatalogue } from './server-stand-ins/sample-catalogue.ts';

const DEV_SETTINGS = {
  LOG_LEVEL: 'warn',
  // New on every run, since the local network can reach this server. A phone then refreshes its token by itself.
  JWT_SECRET: randomUUID(),
  HASH_SECRET: 'a-secret-that-hashes-codes-in-development',
  CODES_PER_EMAIL_PER_HOUR: '1000',
  TRIES_PER_IP_PER_HOUR: '100000',
  FEEDBACK_EMAIL: 'feedback@example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  ACCOUNT_DELETION_URL: 'https://example.com/delete-account',
};

/** The real server, with stand-ins for whatever would need the internet. */
export async function buildDevApp(
  settings: Record<string, string>,
  services: Pick<Services, 'mailer' | 'files'>,
): Promise<App> {
  const app = await buildApp(readConfig({ ...DEV_SETTINGS, ...settings }), {
    clock: systemClock,
    stores: fakeStores(),
    catalogue: sampleCatalogue(),
    ...services,
  });

  // The preview comes from Metro's port, which a browser takes for another origin. A phone knows no origins.
  await app.register(fastifyCors, { origin: true, methods: '*', maxAge: 3_600 });
  return app;
}
