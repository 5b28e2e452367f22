import plist from 'plist';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { listProjectDirectory, readProjectFile } from './projectFiles';

const infoPlist = plist.parse(readProjectFile('ios/Urigeiko/Info.plist'));
const privacyManifest = plist.parse(readProjectFile('ios/Urigeiko/PrivacyInfo.xcprivacy'));
const xcodeProject = readProjectFile('ios/Urigeiko.xcodeproj/project.pbxproj');
const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

function readLocalizedStrings(language) {
  const source = readProjectFile(`ios/Urigeiko/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...source.matchAll(/^"(.+)" = "(.+)";$/gm)].map(([, key, text]) => [key, text]),
  );
}

describe('Info.plist', () => {
  test('names a scene delegate that the app defines', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readProjectFile('ios/Urigeiko/AppDelegate.swift')).toContain(`class ${className}:`);
  });

  test('describes only the permissions that the app uses', () => {
    expect(usageKeys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test.each(['en', 'ja'])('has the name and every permission text in %s', language => {
    expect(Object.keys(readLocalizedStrings(language))).toEqual([
      'CFBundleDisplayName',
      ...usageKeys,
    ]);
  });

  test('falls back to the English texts', () => {
    expect(infoPlist).toMatchObject(readLocalizedStrings('en'));
  });

  test('lists every font in assets/fonts, and the icon font', () => {
    const textFonts = listProjectDirectory('assets/fonts')
      .filter(fileName => fileName.endsWith('.ttf'))
      .map(fileName => `fonts/${fileName}`);

    expect(infoPlist.UIAppFonts).toEqual([...textFonts, 'MaterialDesignIcons.ttf']);
  });

  test('supports portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('allows cleartext traffic to local hosts only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Xcode project', () => {
  test('sets the bundle identifier', () => {
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.urigeiko"?;/);
  });

  test('has the version of package.json', () => {
    expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
  });

  test.each(['fonts', 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    name => {
      expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
    },
  );

  test('turns off the local cleartext exception in Release', () => {
    expect(xcodeProject).toMatch(/Release.*NSAllowsLocalNetworking -bool NO/);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  test('declares the data that verification collects', () => {
    expect(
      privacyManifest.NSPrivacyCollectedDataTypes.map(entry => entry.NSPrivacyCollectedDataType),
    ).toEqual(['NSPrivacyCollectedDataTypePhoneNumber', 'NSPrivacyCollectedDataTypeUserID']);
  });
});

test('the app delegate starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Urigeiko/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('react-native-tts is patched to take BOOL arguments by value', () => {
  expect(
    readProjectFile('node_modules/react-native-tts/ios/TextToSpeech/TextToSpeech.m'),
  ).not.toContain('BOOL *');
});
