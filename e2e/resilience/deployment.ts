import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createTestDatabase, type TestDatabase } from '../../server/test/database.ts';
import { RecordingMailer } from '../../server/test/recording-mailer.ts';
import { TEST_SETTINGS } from '../../server/test/test-server.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

export type DeployedServer = ServerProcess & {
  mailer: RecordingMailer;
};

export type Deployment = {
  database: TestDatabase;
  startServer: (settings?: NodeJS.ProcessEnv) => Promise<DeployedServer>;
  remove: () => Promise<void>;
};

/** A database, a file store and a mail server, which any number of server processes share. */
export async function createDeployment(): Promise<Deployment> {
  const database = await createTestDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'journal-deployment-'));
  const mailer = new RecordingMailer();
  const mailServer = await startMailServer(mailer);
  const servers: ServerProcess[] = [];

  const sharedSettings = {
    ...TEST_SETTINGS,
    DATABASE_URL: database.url,
    FILES_FOLDER: folder,
    SMTP_URL: `smtp://127.0.0.1:${(mailServer.server.address() as AddressInfo).port}`,
    MAIL_FROM: 'journal@example.com',
    LOG_LEVEL: 'info',
  };

  return {
    database,

    async startServer(settings) {
      const server = await startServerProcess({ ...sharedSettings, ...settings });
      servers.push(server);
      return { ...server, mailer };
    },

    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      mailServer.close();
      await rm(folder, { recursive: true });
      await database.drop();
    },
  };
}

async function startMailServer(mailer: RecordingMailer): Promise<SMTPServer> {
  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(message, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      text(message)
        .then((raw) => mailer.send({ to, subject: '', text: raw.slice(raw.indexOf('\r\n\r\n')) }))
        .then(() => done(), done);
    },
  });
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  return mailServer;
}
