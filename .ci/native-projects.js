/** What the generated projects must hold. check-native runs this in the folder that has them. */
const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const { test } = require('node:test');

const read = (path) => readFileSync(path, 'utf8');
const run = (command) => execSync(command, { encoding: 'utf8' }).trim();
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

const INFO_PLIST = 'ios/Borrowline/Info.plist';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

async function permissionsIn(path) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

/** As Gradle merges them: the app's own and each installed library's, less those that we block. */
async function mergedPermissions() {
  const libraryManifests = run(
    "find node_modules/ -path '*/src/main/AndroidManifest.xml' | xargs grep -l uses-permission",
  ).split('\n');
  const all = (await Promise.all([APP_MANIFEST, ...libraryManifests].map(permissionsIn))).flat();
  const blocked = all.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const asked = all.map(({ name }) => name).filter((name) => !blocked.includes(name));
  return [...new Set(asked)].sort();
}

test('iOS starts from a scene, without which an Xcode 27 build stops at launch', () => {
  assert.match(
    read(INFO_PLIST),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  assert.match(read('ios/Borrowline/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('iOS has a widget target', () => {
  const project = read('ios/Borrowline.xcodeproj/project.pbxproj');
  assert.match(project, /com\.apple\.product-type\.app-extension/);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.borrowline\.widgets/);
});

test('the widget target holds the widget and the Live Activity', () => {
  const bundle = read('ios/ExpoWidgetsTarget/index.swift');
  assert.match(bundle, /GreenWidget\(\)/);
  assert.match(bundle, /WidgetLiveActivity\(\)/);
  assert.match(read(INFO_PLIST), /NSSupportsLiveActivities<\/key>\s*<true\/>/);
});

for (const target of ['Borrowline', 'ExpoWidgetsTarget']) {
  test(`${target} is entitled to the app group alone, and not to push`, () => {
    const entitlements = read(`ios/${target}/${target}.entitlements`);
    assert.deepEqual(captures(entitlements, /<key>(.+?)</g), [
      'com.apple.security.application-groups',
    ]);
    assert.deepEqual(captures(entitlements, /<string>(.+?)</g), ['group.app.borrowline']);
  });
}

test('both platforms open borrowline:// links', () => {
  assert.match(read(INFO_PLIST), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>borrowline</);
  assert.match(read(APP_MANIFEST), /android:scheme="borrowline"/);
});

test('both platforms open the dev server’s QR code', () => {
  assert.match(read(INFO_PLIST), /<string>exp\+borrowline</);
  assert.match(read(APP_MANIFEST), /android:scheme="exp\+borrowline"/);
});

test('iOS explains the camera and the motion sensors in our words', () => {
  assert.deepEqual(
    captures(read(INFO_PLIST), /NS(\w+)UsageDescription<\/key>\s*<string>Borrowline/g),
    ['Camera', 'Motion'],
  );
});

test('iOS asks for no microphone, location or anything else', () => {
  // The dev client finds its server on the local network, and strips that text from a release.
  const allowed = ['Camera', 'LocalNetwork', 'Motion'];
  assert.deepEqual(captures(read(INFO_PLIST), /NS(\w+)UsageDescription/g), allowed);
});

test('Android asks for high-rate sensors, and for no microphone, location or push', async () => {
  // A development build loads its code over the network.
  const allowed = ['CAMERA', 'HIGH_SAMPLING_RATE_SENSORS', 'INTERNET', 'VIBRATE'];
  assert.deepEqual(await mergedPermissions(), allowed);
});

test('Android leaves out expo-widgets, whose own dependencies would add permissions', () => {
  const { modules } = JSON.parse(run('npx expo-modules-autolinking resolve -p android --json'));
  const names = modules.map(({ packageName }) => packageName);
  assert.ok(names.includes('expo-quick-actions'));
  assert.ok(!names.includes('expo-widgets'));
});

test('Android has an icon for each quick action', () => {
  const icons = run('ls android/app/src/main/res/mipmap-anydpi-v26');
  assert.deepEqual(captures(icons, /shortcut_([a-z]+)\.xml/g), ['read', 'round', 'speed']);
});
