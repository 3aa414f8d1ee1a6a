import { randomBytes, randomUUID } from 'node:crypto';
import { chunk, range } from 'es-toolkit';
import { createTestFiles } from '../../test/test-files.ts';
import { familyFolder } from './keys.ts';
import { listFamilyFiles, readFileIfAny } from './read-files.ts';

const { files, remove } = await createTestFiles();
afterAll(remove);

test('a file that was never written reads as undefined', async () => {
  expect(await readFileIfAny(files, `${familyFolder(randomUUID())}/none.jpg`)).toBeUndefined();
});

test('a file that is being written again is never read half done', async () => {
  const key = `${familyFolder(randomUUID())}/photo.jpg`;
  const bytes = randomBytes(2_000_000);
  await files.put(key, bytes);

  const lengths = new Set<number | undefined>();
  for (let count = 0; count < 10; count++) {
    const [, read] = await Promise.all([files.put(key, bytes), readFileIfAny(files, key)]);
    lengths.add(read?.length);
  }

  expect(lengths).toEqual(new Set([bytes.length]));
});

describe('a family with more files than S3 lists at once', () => {
  const familyId = randomUUID();

  beforeAll(async () => {
    for (const numbers of chunk(range(1_005), 50)) {
      await Promise.all(numbers.map((number) => files.put(`${familyFolder(familyId)}/${number}.jpg`, 'x')));
    }
  });

  test('has them all listed until they are all erased', async () => {
    const before = await listFamilyFiles(files, familyId);

    await files.deleteAll(familyFolder(familyId));

    expect([before.length, (await listFamilyFiles(files, familyId)).length]).toEqual([1_005, 0]);
  });
});
