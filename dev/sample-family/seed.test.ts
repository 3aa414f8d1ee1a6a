import { listen } from '../../server/src/start-server.ts';
import { createTestDatabase } from '../../server/test/database.ts';
import { RecordingMailer } from '../../server/test/recording-mailer.ts';
import { parentAt, signIn } from '../../server/test/sign-in.ts';
import { createTestFiles } from '../../server/test/test-files.ts';
import { buildDevApp } from '../server.ts';
import { SAMPLE_EMAIL, seedSampleFamily } from './seed.ts';

let app;
let parent;

beforeAll(async () => {
  const database = await createTestDatabase();
  const { files, remove: removeFiles } = await createTestFiles();
  const mailer = new RecordingMailer();

  app = await buildDevApp({ DATABASE_URL: database.url, PORT: '0' }, { mailer, files });
  await seedSampleFamily(app);
  const server = await listen(app);
  parent = parentAt(server, await signIn({ url: server.url, mailer }, SAMPLE_EMAIL));

  return async () => {
    await server.close();
    await removeFiles();
    await database.drop();
  };
});

test('the sample address signs in to a Premium family', () => {
  expect(parent.family.memberTier).toBe('premium');
});

test('the sample family has a backup to restore', async () => {
  const reply = await parent.sendToFamily('GET', '/backups');

  expect(reply.body.backups).toHaveLength(1);
});

test('a second start adds nothing to the sample family', async () => {
  const before = await parent.pull();

  await seedSampleFamily(app);

  expect((await parent.pull()).headSeq).toBe(before.headSeq);
});
