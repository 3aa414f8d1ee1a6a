import { TEST_SETTINGS } from '../test/test-server.ts';
import { readConfig, readSettings } from './config.ts';
import { fileSettingsSchema } from './files/file-store.ts';

const VALID = { ...TEST_SETTINGS, DATABASE_URL: 'postgres://127.0.0.1/journal' };

test('every missing setting is named at once, an empty one included', () => {
  const reading = () => readConfig({ ...VALID, JWT_SECRET: undefined, HASH_SECRET: '' });

  expect(reading).toThrow('- JWT_SECRET is missing.\n- HASH_SECRET is missing.');
});

test.each([
  ['JWT_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['TERMS_URL', 'javascript:void(0)'],
  ['DATABASE_URL', 'journal'],
])('%s cannot be %j', (name, value) => {
  expect(() => readConfig({ ...VALID, [name]: value })).toThrow(`- ${name}: `);
});

test('trusted proxies are a list with commas', () => {
  expect(readConfig({ ...VALID, TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test('the file store is a folder by default', () => {
  expect(readSettings(fileSettingsSchema, {})).toEqual({ FILES_FOLDER: 'data' });
});

test('S3 needs its bucket', () => {
  expect(() => readSettings(fileSettingsSchema, { FILE_STORE: 's3' })).toThrow('- S3_BUCKET is missing.');
});
