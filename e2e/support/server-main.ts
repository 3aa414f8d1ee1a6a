// The dev server on a throw-away database, as a process of its own. It prints its address, and cleans up when it ends.
import { buildDevApp } from '../../dev/server.ts';
import { tendFamily } from '../../server/src/jobs/nightly.ts';
import { listen } from '../../server/src/start-server.ts';
import { createTestDatabase } from '../../server/test/database.ts';
import { RecordingMailer } from '../../server/test/recording-mailer.ts';
import { createTestFiles } from '../../server/test/test-files.ts';

const database = await createTestDatabase();
const { files, remove: removeFiles } = await createTestFiles();
const mailer = new RecordingMailer();
const askedToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

try {
  const app = await buildDevApp({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: '4', PORT: '0' }, { mailer, files });
  app.get<{ Params: { email: string } }>('/mailbox/:email', (request) => mailer.codeFor(request.params.email));
  app.post<{ Params: { familyId: string } }>('/nightly/:familyId', async (request) => {
    await tendFamily(app.context, request.params.familyId);
    return {};
  });

  const server = await listen(app);
  console.log(`Listening on ${server.url}`);

  await askedToStop;
  await server.close();
} finally {
  await removeFiles();
  await database.drop();
}
