// Writes the native projects as a build would, in a throw-away copy of mobile/, and checks what they ask of the phone.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'config', 'src'];

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders are scheduled again after a restart.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE', // Saving a card to Photos, before Android 11.
  'com.android.vending.BILLING',
];

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client's, which removes it from a release as Xcode builds it.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function fail(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
}

function expectExactly(platform: string, found: string[], expected: string[]): void {
  for (const name of found) if (!expected.includes(name)) fail(`${platform} asks for ${name}, which we do not use.`);
  for (const name of expected) if (!found.includes(name)) fail(`${platform} lacks ${name}.`);
  console.log(`${platform}: ${found.toSorted().join(', ')}`);
}

/** All the XML files that match, as one text without comments. */
function readXml(project: string, pattern: string): string {
  const paths = globSync(pattern, { cwd: project });
  if (paths.length === 0) throw new Error(`No file matches ${pattern}.`);

  const texts = paths.map((path) => readFileSync(join(project, path), 'utf8'));
  return texts.join('\n').replaceAll(/<!--.*?-->/gs, '');
}

function checkAndroid(project: string): void {
  const app = readXml(project, 'android/app/src/main/AndroidManifest.xml');
  // Gradle merges these into the app's manifest.
  const libraries = readXml(ROOT, '{.,mobile}/node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml');

  const tags = [...(app + libraries).matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)];
  const names = new Set(tags.map(([, name = '']) => name));
  for (const [tag, name = ''] of tags) if (tag.includes('tools:node="remove"')) names.delete(name);
  expectExactly('Android', [...names], ANDROID_PERMISSIONS);

  if (!app.includes('android:allowBackup="false"')) fail('Android would back the journal up to Google.');
  if (app.includes('android:usesCleartextTraffic="true"')) fail('Android allows plain http in a release.');
}

function checkIos(project: string): void {
  const info = readXml(project, 'ios/*/Info.plist');
  const purposes = [...info.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  expectExactly(
    'iOS',
    purposes.map(([, key = '']) => key),
    IOS_PERMISSIONS,
  );

  for (const [, key, text] of purposes)
    if (text?.includes('$(PRODUCT_NAME)')) fail(`${key} has a library's stock text.`);
  if (info.includes('UIBackgroundModes')) fail('iOS asks to run in the background.');
  if (/<key>NSAllowsArbitraryLoads<\/key>\s*<true/.test(info)) fail('iOS allows plain http.');
  if (readXml(project, 'ios/*/*.entitlements').includes('<key>')) fail('iOS asks for an entitlement, and we use none.');
}

const project = mkdtempSync(join(tmpdir(), 'journal-prebuild-'));
try {
  for (const name of PREBUILD_INPUTS) cpSync(join(ROOT, 'mobile', name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, stdio: 'inherit' });

  checkAndroid(project);
  checkIos(project);
} finally {
  rmSync(project, { recursive: true });
}
