import { aBook } from '../../test/documents.ts';
import { backupsOf } from '../../test/nights.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner } from '../../test/sign-in.ts';
import { runNightly } from './nightly.ts';
import { QUEUES } from './queue.ts';

const server = await serverForThisFile();
const { files, jobs } = server.context;

async function aChangedFamily() {
  const parent = await newOwner(server);
  await parent.push([aBook(parent)]);
  return parent;
}

test('the job is scheduled for every night', async () => {
  expect(await jobs.getSchedules()).toMatchObject([{ name: QUEUES.nightly, cron: '0 3 * * *', timezone: 'UTC' }]);
});

test('the queued job backs every changed family up', async () => {
  const parents = [await aChangedFamily(), await aChangedFamily()];

  await jobs.send(QUEUES.nightly);
  await jobs.drain();

  for (const parent of parents) expect(await backupsOf(parent)).toHaveLength(1);
});

test('a family whose backup fails does not cost the next family its own', async () => {
  await aChangedFamily();
  const next = await aChangedFamily();
  vi.spyOn(files, 'put').mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(runNightly(server.context)).rejects.toThrow('failed for 1 of');

  expect(await backupsOf(next)).toHaveLength(1);
});
