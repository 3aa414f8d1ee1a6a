import { aboutSchema } from '@journal/domain/api/about';
import { clientOf } from '../../test/client.ts';
import { serverForThisFile } from '../../test/server-fixtures.ts';

const send = clientOf(await serverForThisFile());

test.each(['GET', 'HEAD'])('%s /health answers 200', async (method) => {
  expect((await send(method, '/health')).status).toBe(200);
});

test('/about gives the operator’s links', async () => {
  expect(aboutSchema.parse((await send('GET', '/about')).body).links).toEqual({
    terms: 'https://example.com/terms',
    privacy: 'https://example.com/privacy',
    accountDeletion: 'https://example.com/delete-account',
  });
});
