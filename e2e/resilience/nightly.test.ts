import { sumBy } from 'es-toolkit';
import pg from 'pg';
import { createDeployment, type Deployment } from './deployment.ts';
import { timesLogged, until } from './waiting.ts';

let deployment: Deployment;
let database: pg.Client;

beforeEach(async () => {
  deployment = await createDeployment();
  database = new pg.Client(deployment.database.url);
  await database.connect();
});
afterEach(async () => {
  await database.end();
  await deployment.remove();
});

/** pg-boss goes by PostgreSQL's clock, which cannot be put forward, so its records are put back. */
async function beDownOvernight() {
  const server = await deployment.startServer();
  await server.stop('SIGTERM');
  await database.query(`
    update pgboss.version set cron_on = now() - interval '1 day';
    update pgboss.schedule set created_on = now() - interval '2 days', sent_on = now() - interval '2 days';
    delete from pgboss.job;
  `);
}

async function isEveryJobDone() {
  const { rowCount } = await database.query(`select from pgboss.job where state <> 'completed'`);
  return rowCount === 0;
}

test('with two processes, the nightly job runs once', async () => {
  await beDownOvernight();

  const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  const runs = () => sumBy(servers, (server) => timesLogged(server, 'The nightly job finished'));
  await until(runs);
  await until(isEveryJobDone);

  expect(runs()).toBe(1);
});
