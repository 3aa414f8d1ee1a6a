import { countBy, range } from 'es-toolkit';
import { someFeedback } from '../../test/documents.ts';
import { serverForThisFile, serverForThisTest } from '../../test/server-fixtures.ts';
import { newOwner, type Parent } from '../../test/sign-in.ts';

const server = await serverForThisFile();

async function feedbackMailedBy(parent: Parent) {
  await server.context.jobs.drain();
  return server.mailer.sent.filter((mail) => mail.replyTo === parent.account.email);
}

test('feedback reaches the operator with the app’s version', async () => {
  const parent = await newOwner(server);

  await parent.push([someFeedback(parent, 'More foxes, please.')]);

  expect(await feedbackMailedBy(parent)).toMatchObject([
    { to: 'operator@example.com', text: expect.stringMatching(/^More foxes, please\.\n\nApp version: 1\.2\.3\n/) },
  ]);
});

test('feedback that is pushed three times is mailed once', async () => {
  const parent = await newOwner(server);
  const feedback = someFeedback(parent);

  await Promise.all([parent.push([feedback, feedback]), parent.push([feedback])]);

  expect(await feedbackMailedBy(parent)).toHaveLength(1);
});

test('refused feedback is not mailed', async () => {
  const parent = await newOwner(server);

  await parent.push([someFeedback(parent, 'x'.repeat(1_001))]);

  expect(await feedbackMailedBy(parent)).toEqual([]);
});

test('feedback that arrives while mail is down is mailed when it is back', async () => {
  const parent = await newOwner(server);
  server.mailer.isDown = true;
  await parent.push([someFeedback(parent)]);
  await server.context.jobs.drain();

  server.mailer.isDown = false;

  await expect.poll(() => feedbackMailedBy(parent), { timeout: 30_000, interval: 250 }).toHaveLength(1);
});

test('one family cannot flood the queue that everyone’s feedback waits in', async () => {
  const parent = await newOwner(await serverForThisTest());
  await parent.push(range(99).map(() => someFeedback(parent)));

  const { verdicts } = await parent.push(range(3).map(() => someFeedback(parent)));

  expect(countBy(verdicts, (verdict) => verdict.status)).toEqual({ accepted: 1, refused: 2 });
});
