import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { COMPUTER_SERVICE_TYPE, TABLET_SERVICE_TYPE } from '@outboard/protocol';
import { AndroidConfig, XML } from 'expo/config-plugins';

const LANGUAGES = ['en', 'es', 'fr', 'de'];
const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'modules'];
const OFFLINE_ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

let projectDirectory;

function runTool(name, args, cwd = '.') {
  const path = resolve('node_modules/.bin', name);
  return execFileSync(path, args, { cwd, env: OFFLINE_ENVIRONMENT, encoding: 'utf8' });
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

function readProjectFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readManifest(androidDirectory) {
  return XML.readXMLAsync({
    path: join(androidDirectory, 'src/main/AndroidManifest.xml'),
    fallback: '<manifest />',
  });
}

function listPackageEntries(packageName) {
  return readdirSync(join('node_modules', packageName));
}

// Prebuild writes into its project, so it runs on a copy.
beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'outboard-prebuild-'));
  for (const path of PROJECT_FILES) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = plist.parse(readProjectFile('ios/Outboard/Info.plist'));
  });

  it('declares every Bonjour type', () => {
    const types = [TABLET_SERVICE_TYPE, COMPUTER_SERVICE_TYPE, 'outboard-probe'];
    expect(infoPlist.NSBonjourServices).toEqual(types.map((type) => `_${type}._tcp`));
  });

  it('asks for the local network and for no other permission', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it.each(LANGUAGES)('has the language %s with its usage text', (language) => {
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(readProjectFile(`ios/Outboard/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      /NSLocalNetworkUsageDescription = "Outboard .+"/,
    );
  });

  it('supports the iPad in all four orientations', () => {
    const project = readProjectFile('ios/Outboard.xcodeproj/project.pbxproj');
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('adopts the scene life cycle, which iOS 27 requires at launch', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    expect(readProjectFile('ios/Outboard/AppDelegate.swift')).toContain(
      'ExpoReactNativeFactoryProvider',
    );
  });

  it('lets view controllers hide the status bar', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('checks for no updates', () => {
    const expoPlist = plist.parse(readProjectFile('ios/Outboard/Supporting/Expo.plist'));
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('the Android project', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await readManifest(join(projectDirectory, 'android/app'));
  });

  it("has only the permissions in use, once the libraries' manifests are merged", async () => {
    const libraryDirectories = [
      ...runAutolinking('resolve', 'android').modules.flatMap(({ projects }) => projects),
      ...Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ].map(({ sourceDir }) => sourceDir);
    const manifests = [manifest, ...(await Promise.all(libraryDirectories.map(readManifest)))];
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

    const permissions = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries)
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('keeps the identity out of backups and device transfers', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('rotates without recreating the activity', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges']).toContain('orientation|screenSize');
  });

  it('lists the four languages', () => {
    const localesConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
    expect(localesConfig.match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES);
  });

  it('checks for no updates', () => {
    const name = 'expo.modules.updates.ENABLED';
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name)).toBe('false');
  });

  it('has the patch that stops reverse DNS lookups of computers', () => {
    const source = readProjectFile(
      'node_modules/react-native-zeroconf/android/src/main/java/com/balthazargronon/RCTZeroconf/nsd/NsdServiceImpl.java',
    );
    expect(source).not.toContain('.getHostName()');
  });
});

describe('autolinking', () => {
  it.each([
    ['apple', 'ios'],
    ['android', 'android'],
  ])('lists both local modules and every native library for %s', (expoPlatform, platform) => {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    const nativeLibraries = Object.keys(dependencies).filter((name) =>
      listPackageEntries(name).some((entry) => entry === platform || entry === expoPlatform),
    );
    const linkedNames = [
      ...runAutolinking('resolve', expoPlatform).modules.map(({ packageName }) => packageName),
      ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
    ];
    expect(nativeLibraries).toContain('react-native-zeroconf');
    expect(linkedNames).toEqual(
      expect.arrayContaining([
        ...nativeLibraries,
        'react-native-quick-base64',
        'local-network',
        'video-decoder',
      ]),
    );
  });

  it('registers the immersive view controller as the only root view controller', () => {
    const { modules } = runAutolinking('resolve', 'apple');
    expect(modules.flatMap(({ reactDelegateHandlers }) => reactDelegateHandlers)).toEqual([
      'ImmersiveReactDelegateHandler',
    ]);
  });
});
