import { once } from 'node:events';
import { createServer } from 'node:net';
import { ensureDevDatabase } from './database.ts';

async function closedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('a PostgreSQL that is not running is reported with its cure', async () => {
  const address = `127.0.0.1:${await closedPort()}`;

  await expect(ensureDevDatabase(`postgres://someone@${address}/postgres`)).rejects.toThrow(
    `PostgreSQL is not answering at ${address}: start it, or set DATABASE_URL to where it runs.`,
  );
});

test('a DATABASE_URL that is no address is refused with an example', async () => {
  await expect(ensureDevDatabase('localhost:5432')).rejects.toThrow('DATABASE_URL must look like postgres://');
});
