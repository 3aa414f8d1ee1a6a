import { withoutUserContent } from './without-user-content.ts';

const PRIVATE = ['Mia', 'Gruffalo', 'dad@example.org', '猜猜我有多爱你', '203.0.113.7'];
const ALL = PRIVATE.join(' ');
const FRAME = { filename: 'app:///main.jsbundle', lineno: 1, colno: 52_340, in_app: true };

function reportOf(error, event = {}) {
  const exception = { type: error.name, value: error.message, stacktrace: { frames: [FRAME] } };
  return withoutUserContent({ exception: { values: [exception] }, ...event }, { originalException: error });
}

const EVENT_FULL_OF_CONTENT = {
  message: ALL,
  logentry: { message: ALL, params: PRIVATE },
  transaction: '/members/Mia',
  server_name: 'Mia’s iPad',
  fingerprint: PRIVATE,
  user: { email: 'dad@example.org', ip_address: '203.0.113.7' },
  request: { url: 'https://journal.invalid/?q=Gruffalo', data: ALL },
  breadcrumbs: [{ category: 'touch', message: 'Mia', data: { label: ALL } }],
  extra: { __serialized__: { title: ALL } },
  tags: { area: 'sync', route: ALL },
  contexts: { device: { name: 'Mia’s iPad', model: 'iPad14,1' }, app: { view_names: PRIVATE }, state: { ALL } },
  threads: { values: [{ name: ALL }] },
  aFieldThatSentryAddsLater: ALL,
  exception: {
    values: [
      {
        type: 'Mia',
        value: `UNIQUE constraint failed: ${ALL}`,
        mechanism: { type: 'generic', handled: true, data: { target: ALL } },
        stacktrace: {
          frames: [
            { ...FRAME, function: ALL, vars: { title: ALL }, context_line: ALL },
            { filename: 'dad@example.org', lineno: 1, colno: 1 },
          ],
        },
      },
    ],
  },
};

test.each(PRIVATE)('"%s" does not get through, wherever in an event it is', (content) => {
  const report = withoutUserContent(EVENT_FULL_OF_CONTENT, { originalException: { code: content } });

  expect(JSON.stringify(report)).not.toContain(content);
});

test('the kind of error and its place in the bundle are kept', () => {
  const [exception] = reportOf(new TypeError('Mia is undefined')).exception.values;

  expect(exception).toEqual({ type: 'TypeError', value: 'Message withheld', stacktrace: { frames: [FRAME] } });
});

test.each(['ERR_INTERNAL_SQLITE_ERROR', 'unknown-commit'])('the code %s stands in for the message', (code) => {
  const [exception] = reportOf(Object.assign(new Error('Gruffalo'), { code })).exception.values;

  expect(exception.value).toBe(code);
});

test('the build, the area and the kind of phone are kept', () => {
  const event = {
    release: 'journal@1.0.0+7',
    dist: '7',
    tags: { area: 'recognition' },
    contexts: { os: { name: 'iOS', version: '26.1' }, device: { model: 'iPhone17,3' } },
  };

  expect(reportOf(new Error(), event)).toMatchObject(event);
});

test('a crash still counts as one', () => {
  const mechanism = { type: 'onerror', handled: false };

  const report = withoutUserContent({ exception: { values: [{ mechanism }] } }, {});

  expect(report.exception.values[0].mechanism).toEqual(mechanism);
});
