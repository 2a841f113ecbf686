import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const root = fileURLToPath(new URL('../..', import.meta.url));
let copy;

const read = (path) => readFile(join(copy, path), 'utf8');

const run = (tool, ...args) =>
  promisify(execFile)(join(root, 'node_modules/.bin', tool), args, {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission\s[^>]*>/g)].map(([tag]) => ({
    name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
    blocked: tag.includes('tools:node="remove"'),
  }));

/** Gradle merges each library's manifest into the app's, and their permissions with it. */
const libraryManifests = async () => {
  const linked = async (command) =>
    JSON.parse(
      (await run('expo-modules-autolinking', command, '--platform', 'android', '--json')).stdout,
    );
  const { modules } = await linked('resolve');
  const { dependencies } = await linked('react-native-config');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const paths = projects.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(paths.filter(existsSync).map((path) => readFile(path, 'utf8')));
};

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'outgate-prebuild-'));
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    await cp(join(root, 'mobile', name), join(copy, name), { recursive: true });
  }
  await symlink(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await run('expo', 'prebuild', '--no-install');
}, 600_000);

afterAll(() => rm(copy, { recursive: true }));

it('builds for the oldest systems that the guide names', async () => {
  const atRoot = (path) => readFile(join(root, path), 'utf8');
  const project = await read('ios/Outgate.xcodeproj/project.pbxproj');
  const [, ios] = /IPHONEOS_DEPLOYMENT_TARGET = (.*);/.exec(project);
  expect(await atRoot('docs/phone-app.md')).toContain(`**iOS ${ios}** or **Android 7.0**`);
  expect(await atRoot('node_modules/react-native/gradle/libs.versions.toml')).toContain(
    'minSdk = "24"',
  );
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  it('asks for the camera and the network alone, its libraries included', async () => {
    const permissions = [await manifest(), ...(await libraryManifests())].flatMap(permissionsIn);
    const blocked = permissions.filter((permission) => permission.blocked).map(({ name }) => name);
    const asked = new Set(
      permissions.map(({ name }) => name).filter((name) => !blocked.includes(name)),
    );

    // These two come with the keychain's biometric library, which Gradle downloads.
    expect(blocked).toEqual(expect.arrayContaining(['USE_BIOMETRIC', 'USE_FINGERPRINT']));
    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
    ]);
  });

  it('allows neither cleartext traffic nor backup', async () => {
    expect(await manifest()).toContain('android:usesCleartextTraffic="false"');
    expect(await manifest()).toContain('android:allowBackup="false"');
  });

  it('keeps its screens when a handheld scanner comes or goes', async () => {
    expect(await manifest()).toMatch(/android:configChanges="keyboard\|[^"]*navigation/);
  });

  it('opens outgate:// links', async () => {
    expect(await manifest()).toContain('<data android:scheme="outgate"/>');
  });

  it('has its name, icon and splash', async () => {
    const res = 'android/app/src/main/res';
    expect(await read(`${res}/values/strings.xml`)).toContain('"app_name">Outgate<');
    expect(await read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    expect(await read(`${res}/values-night/colors.xml`)).toContain(
      '"splashscreen_background">#0B0B12<',
    );
    expect(await readdir(join(copy, res, 'drawable-night-xxhdpi'))).toContain(
      'splashscreen_logo.png',
    );
  });
});

describe('the iOS project', () => {
  const plist = async () => (await read('ios/Outgate/Info.plist')).replace(/>\s+</g, '><');

  it('asks for the camera and chosen photos alone, and says why', async () => {
    const reasons = [
      ...(await plist()).matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g),
    ];

    expect(Object.fromEntries(reasons.map(([, what, why]) => [what, why]))).toEqual({
      Camera: expect.stringContaining('to scan trip codes'),
      PhotoLibrary: expect.stringContaining('the photos that you choose'),
    });
  });

  it('allows no cleartext traffic', async () => {
    const [, exceptions] = /<key>NSAppTransportSecurity<\/key><dict>(.*?)<\/dict>/.exec(
      await plist(),
    );
    expect(exceptions).toBe(
      '<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/>',
    );
  });

  it('has its name, opens outgate:// links and follows the system into the dark', async () => {
    expect(await plist()).toContain('<key>CFBundleDisplayName</key><string>Outgate</string>');
    expect(await plist()).toContain('<key>CFBundleURLSchemes</key><array><string>outgate</string>');
    expect(await plist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('starts in a scene, without which an app built with Xcode 27 closes at launch', async () => {
    expect(await plist()).toMatch(
      /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</,
    );
    const appDelegate = await read('ios/Outgate/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('has an icon that the App Store accepts, and a splash', async () => {
    const images = join(copy, 'ios/Outgate/Images.xcassets');
    const icon = sharp(join(images, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png'));

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
    expect([...(await icon.raw().toBuffer()).subarray(0, 3)]).toEqual([0x63, 0x5b, 0xff]);
    expect(await readdir(images)).toContain('SplashScreenLogo.imageset');
  });
});
