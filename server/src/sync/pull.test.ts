import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@journal/domain/days';
import { LIMITS } from '@journal/domain/limits';
import { chunk, range } from 'es-toolkit';
import { aBook, edited } from '../../test/documents.ts';
import { BEFORE_THE_WAIT_ENDS, startWaitingPull } from '../../test/inspect.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';
import { newOwner, newPartner, type Parent } from '../../test/sign-in.ts';

const server = await serverForThisFile();

let parent: Parent;
beforeEach(async () => {
  parent = await newOwner(server);
});

async function pullAllPages() {
  let page = await parent.pull();
  const pages = [page];
  while (page.seq < page.headSeq) {
    page = await parent.pull({ afterSeq: page.seq });
    pages.push(page);
  }
  return pages.map(({ documents }) => documents);
}

test('a pull brings only what changed after its cursor', async () => {
  const [first, second] = [aBook(parent), aBook(parent)];
  await parent.push([first, second]);
  const { seq } = await parent.pull();
  const renamed = edited(first, { title: 'Snow' });
  await parent.push([renamed]);

  expect((await parent.pull({ afterSeq: seq })).documents).toEqual([renamed]);
});

test('a long journal comes in pages', async () => {
  const books = range(2_600).map(() => aBook(parent));
  for (const batch of chunk(books, LIMITS.documentsPerPush)) await parent.push(batch);

  expect(await pullAllPages()).toEqual(chunk(books, 2_500));
});

test('a page of large documents stops at a megabyte', async () => {
  const books = range(20).map(() => aBook(parent, { blurb: 'x'.repeat(60_000) }));
  await parent.push(books);

  expect(await pullAllPages()).toEqual(chunk(books, 17));
});

test('a page is compressed', async () => {
  await parent.push(range(50).map(() => aBook(parent)));

  const reply = await parent.sendToFamily('POST', '/sync/pull', { seenCommits: [], afterSeq: 0, wait: false });

  expect(reply.headers.get('content-encoding')).toBe('gzip');
});

test('a reader that follows four writers skips nothing', async () => {
  const books = range(120).map(() => aBook(parent));
  const writing = chunk(books, 30).map(async (share) => {
    for (const book of share) await parent.push([book]);
  });

  const seenIds = new Set<string>();
  for (let afterSeq = 0; afterSeq < books.length;) {
    const page = await parent.pull({ afterSeq, wait: true });
    for (const { id } of page.documents) seenIds.add(id);
    afterSeq = page.seq;
  }
  await Promise.all(writing);

  expect(seenIds).toEqual(new Set(books.map((book) => book.id)));
});

test('a push wakes the other parent’s waiting pull', BEFORE_THE_WAIT_ENDS, async () => {
  const { reply } = await startWaitingPull(server, await newPartner(server, parent));
  const book = aBook(parent);

  await parent.push([book]);

  expect((await reply).body).toMatchObject({ documents: [book] });
});

test('a pull goes on waiting through another family’s news', BEFORE_THE_WAIT_ENDS, async () => {
  const { reply } = await startWaitingPull(server, parent);
  const stranger = await newOwner(server);
  const book = aBook(parent);

  await stranger.push([aBook(stranger)]);
  await parent.push([book]);

  expect((await reply).body).toMatchObject({ documents: [book] });
});

test('more pulls can wait than the database pool has connections', BEFORE_THE_WAIT_ENDS, async () => {
  const waiting = [];
  for (let count = 0; count < 3 * server.context.config.DATABASE_POOL_SIZE; count++) {
    waiting.push(await startWaitingPull(server, parent));
  }
  const book = aBook(parent);

  await parent.push([book]);

  for (const { reply } of waiting) expect((await reply).body).toMatchObject({ documents: [book] });
});

test.each([
  { daysLeft: 1, memberTier: 'premium' },
  { daysLeft: -1, memberTier: 'free' },
])('with $daysLeft day of Premium left, a pull says $memberTier', async ({ daysLeft, memberTier }) => {
  const premiumExpiresAt = new Date(Date.now() + daysLeft * DAY_MS);
  await server.context.db
    .updateTable('families')
    .set({ premiumExpiresAt })
    .where('id', '=', parent.family.id)
    .execute();

  expect((await parent.pull()).family.memberTier).toBe(memberTier);
});

describe.each([
  { path: '/sync/pull', body: { afterSeq: 0, wait: true } },
  { path: '/sync/push', body: { documents: [] } },
])('$path', ({ path, body }) => {
  const sendHavingSeen = (...seenCommits: string[]) => parent.sendToFamily('POST', path, { ...body, seenCommits });

  test('knows a family’s first commit and its later ones', async () => {
    const first = await parent.pull();
    const later = await parent.push([aBook(parent)]);

    expect((await sendHavingSeen(first.commit, later.commit)).status).toBe(200);
  });

  test('answers unknown-commit if one of the commits is lost', async () => {
    const { commit } = await parent.push([aBook(parent)]);

    expect((await sendHavingSeen(commit, randomUUID())).error?.code).toBe('unknown-commit');
  });

  test('answers unknown-commit for another family’s commit', async () => {
    const { commit } = await (await newOwner(server)).pull();

    expect((await sendHavingSeen(commit)).error?.code).toBe('unknown-commit');
  });
});

test('a cursor beyond the family’s head is an unknown commit', async () => {
  const reply = await parent.sendToFamily('POST', '/sync/pull', { seenCommits: [], afterSeq: 2 ** 40, wait: true });

  expect(reply.error?.code).toBe('unknown-commit');
});
