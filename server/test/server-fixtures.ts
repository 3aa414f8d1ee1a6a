import { afterAll, afterEach, onTestFinished } from 'vitest';
import { createTestDatabase, type TestDatabase } from './database.ts';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

/** One server for a test file. Each test makes its own accounts and families, so they don't meet. */
export async function serverForThisFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);

  afterEach(() => {
    server.clock.reset();
    server.mailer.isDown = false;
  });
  afterAll(server.close);
  return server;
}

export async function serverForThisTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

export async function databaseForThisTest(original?: TestDatabase): Promise<TestDatabase> {
  const database = await createTestDatabase(original);
  onTestFinished(database.drop);
  return database;
}
