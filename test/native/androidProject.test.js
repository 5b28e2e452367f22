import { existsSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { listProjectDirectory, readProjectFile, resolveProjectPath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => ['uses-permission', 'color'].includes(tagName),
});

const parseXmlFile = relativePath => parser.parse(readProjectFile(relativePath), true);
const readResources = fileName => parseXmlFile(`${MAIN_DIRECTORY}/res/${fileName}`).resources;
const getPermissionName = ({ name }) => name.replace('android.permission.', '');

const { manifest } = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const permissions = manifest['uses-permission'];
const buildScript = readProjectFile('android/app/build.gradle');
const activitySource = readProjectFile(`${MAIN_DIRECTORY}/java/app/urigeiko/MainActivity.kt`);

describe('manifest', () => {
  test('requests only the permissions that the app uses', () => {
    expect(permissions.filter(({ node }) => node !== 'remove').map(getPermissionName)).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test("requests or removes every permission in a library's source manifest", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
      .flatMap(manifestPath => parseXmlFile(manifestPath).manifest['uses-permission'] ?? [])
      .map(getPermissionName);

    expect(libraryPermissions).not.toHaveLength(0);
    expect(permissions.map(getPermissionName)).toEqual(expect.arrayContaining(libraryPermissions));
  });

  test("removes Notifee's exact-alarm permission", () => {
    expect(permissions).toContainEqual({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      node: 'remove',
    });
  });

  test('queries the speech engines', () => {
    expect(manifest.queries.intent.action.name).toBe('android.intent.action.TTS_SERVICE');
  });

  test('disables cloud backup', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  test('leaves cleartext traffic to the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  test('declares a portrait activity that resizes for the keyboard', () => {
    expect(manifest.application.activity).toMatchObject({
      screenOrientation: 'portrait',
      windowSoftInputMode: 'adjustResize',
    });
  });
});

describe('build script', () => {
  test('sets the application id', () => {
    expect(buildScript).toContain('applicationId "app.urigeiko"');
  });

  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('never signs a release with the debug key', () => {
    expect(buildScript).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
  });
});

describe('activity', () => {
  test('starts the component that index.js registers', () => {
    expect(activitySource).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  test("sets react-native-screens' fragment factory before restoring state", () => {
    expect(activitySource).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  });
});

describe('resources', () => {
  test.each([
    ['values', 'Urigeiko'],
    ['values-ja', '売り稽古'],
  ])('%s names the app %s', (directory, expectedName) => {
    expect(readResources(`${directory}/strings.xml`).string['#text']).toBe(expectedName);
  });

  test.each([
    ['values', '#F9F7FC'],
    ['values-night', '#0E0B15'],
  ])('%s sets the launch background to %s', (directory, expectedColor) => {
    expect(readResources(`${directory}/colors.xml`).color).toContainEqual({
      name: 'page_background',
      '#text': expectedColor,
    });
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
    '%s has the notification icon',
    density => {
      expect(listProjectDirectory(`${MAIN_DIRECTORY}/res/drawable-${density}`)).toContain(
        'ic_notification.png',
      );
    },
  );
});

test('react-native-tts is patched not to use jcenter(), which Gradle 9 removed', () => {
  expect(readProjectFile('node_modules/react-native-tts/android/build.gradle')).not.toContain(
    'jcenter()',
  );
});
