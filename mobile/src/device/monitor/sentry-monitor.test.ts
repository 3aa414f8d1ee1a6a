import { setImmediate as settled } from 'node:timers/promises';
import { sentryMonitor } from './sentry-monitor.ts';
import { withoutUserContent } from './without-user-content.ts';

function choiceOf(isOn) {
  return { isEnabled: () => isOn, setEnabled: (isEnabled) => (isOn = isEnabled) };
}

async function launch(setup = {}) {
  const sentry = { init: vi.fn(), close: vi.fn(), captureException: vi.fn() };
  const loadSentry = vi.fn(async () => sentry);
  const monitor = sentryMonitor({ dsn: 'https://key@sentry.invalid/1', choice: choiceOf(true), loadSentry, ...setup });
  await settled();
  return { monitor, sentry, loadSentry };
}

test('Sentry starts with our filter and without breadcrumbs', async () => {
  const { sentry } = await launch();

  const options = { beforeSend: withoutUserContent, maxBreadcrumbs: 0, enableAutoBreadcrumbTracking: false };
  expect(sentry.init).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(options));
});

test('a report names its area', async () => {
  const { monitor, sentry } = await launch();
  const error = new Error();

  monitor.report('sync', error);
  await settled();

  expect(sentry.captureException).toHaveBeenCalledWith(error, { tags: { area: 'sync' } });
});

test('a build without a DSN never loads Sentry', async () => {
  const { loadSentry } = await launch({ dsn: undefined });

  expect(loadSentry).not.toHaveBeenCalled();
});

test('switching reports off closes Sentry, which stops its native side too', async () => {
  const { monitor, sentry } = await launch();

  monitor.setEnabled(false);
  await settled();

  expect(sentry.close).toHaveBeenCalledOnce();
});

test('nothing is reported from the moment that reports are off', async () => {
  const { monitor, sentry } = await launch();

  monitor.setEnabled(false);
  monitor.report('sync', new Error());
  await settled();

  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('once reports are off, the next launch never loads Sentry', async () => {
  const choice = choiceOf(true);
  const { monitor } = await launch({ choice });
  monitor.setEnabled(false);

  const { loadSentry } = await launch({ choice });

  expect(loadSentry).not.toHaveBeenCalled();
});

test('switching reports on needs no restart', async () => {
  const { monitor, sentry } = await launch({ choice: choiceOf(false) });

  monitor.setEnabled(true);
  await settled();

  expect(sentry.init).toHaveBeenCalledOnce();
});
