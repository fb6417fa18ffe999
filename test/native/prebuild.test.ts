import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';

import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

const REPOSITORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets',
  'app-intents',
  'modules',
  'plugins',
  'widgets',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT = 'ios/Tensorside.xcodeproj/project.pbxproj';

const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'tensorside-prebuild-'));
const readProjectFile = (name) => readFileSync(path.resolve(projectDirectory, name), 'utf8');
const readPlist = (name) => plist.parse(readProjectFile(name));
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function runNode(commandArguments) {
  const options = { cwd: projectDirectory, env: EXPO_ENVIRONMENT, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, commandArguments, options);
}

function runAutolinking(command) {
  const cli = path.join(REPOSITORY, 'node_modules/expo/bin/autolinking');
  return JSON.parse(runNode([cli, command, '--platform', 'android', '--json']));
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(REPOSITORY, 'mobile', name), path.join(projectDirectory, name), {
      recursive: true,
    });
  symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runNode([EXPO_CLI, 'prebuild', '--no-install']);
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS project', () => {
  it('has the app, a widget extension and a share extension as targets', () => {
    expect(listMatches(readProjectFile(XCODE_PROJECT), /productType = "(.+)"/g).sort()).toEqual([
      'com.apple.product-type.app-extension',
      'com.apple.product-type.app-extension',
      'com.apple.product-type.application',
    ]);
  });

  it('compiles the App Intents and the system module into the app', () => {
    expect(listMatches(readProjectFile(XCODE_PROJECT), /path = "?\.\.\/([\w/-]+)"?;/g)).toEqual([
      'app-intents',
      'modules/system/ios',
    ]);
  });

  it.each(['Tensorside', 'ExpoWidgetsTarget'])('entitles %s to the app group only', (target) => {
    expect(readPlist(`ios/${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': ['group.app.tensorside'],
    });
  });

  it('supports multiple scenes', () => {
    const manifest = readPlist('ios/Tensorside/Info.plist').UIApplicationSceneManifest;
    expect(manifest.UIApplicationSupportsMultipleScenes).toBe(true);
  });

  it.each(['Application', 'ExternalDisplayNonInteractive'])(
    'names an existing delegate for the %s scene role',
    (role) => {
      const { UISceneConfigurations } = readPlist(
        'ios/Tensorside/Info.plist',
      ).UIApplicationSceneManifest;
      const [{ UISceneDelegateClassName }] =
        UISceneConfigurations[`UIWindowSceneSessionRole${role}`];
      const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
      expect(readProjectFile(`modules/system/ios/${className}.swift`)).toContain(
        `class ${className}:`,
      );
    },
  );

  it('offers Home Screen and Lock Screen widgets', () => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/ServerStatus.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular]',
    );
  });

  it('asks only for Face ID and the local network', () => {
    const keys = Object.keys(readPlist('ios/Tensorside/Info.plist'));
    expect(keys.filter((key) => key.includes('UsageDescription')).sort()).toEqual([
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('declares no background mode', () => {
    expect(readPlist('ios/Tensorside/Info.plist')).not.toHaveProperty('UIBackgroundModes');
  });

  it('allows cleartext to local addresses only', () => {
    expect(readPlist('ios/Tensorside/Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android project', () => {
  it('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  it('asks for no unused permission, counting those that libraries merge in', () => {
    const libraryDirectories = [
      ...runAutolinking('resolve').modules.flatMap(({ projects }) => projects),
      ...Object.values(runAutolinking('react-native-config').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ].map((project) => project.sourceDir);
    const manifests = [
      readProjectFile(MANIFEST),
      ...libraryDirectories
        .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
        .filter((file) => existsSync(file))
        .map(readProjectFile),
    ].join('');
    const declared = listMatches(manifests, /<uses-permission[^>]*permission\.(\w+)"/g);
    const removed = listMatches(manifests, /permission\.(\w+)" tools:node="remove"/g);

    expect([...new Set(declared)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      // expo-screen-capture, which hides the app switcher's preview, throws at launch without it.
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('links the system module and its activity listeners', () => {
    const { projects } = runAutolinking('resolve').modules.find(
      ({ packageName }) => packageName === 'system',
    );
    expect(projects).toMatchObject([
      {
        modules: [{ classifier: 'app.tensorside.system.SystemModule' }],
        packages: ['app.tensorside.system.SystemPackage'],
      },
    ]);
  });

  it.each(['FirebaseInitProvider', 'ExpoFirebaseMessagingService', 'c2dm.permission.RECEIVE'])(
    'removes %s from the merged manifest',
    (name) => {
      expect(readProjectFile(MANIFEST)).toContain(`${name}" tools:node="remove"`);
    },
  );

  it('excludes app data from backups', () => {
    expect(readProjectFile(MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('excludes app data from device transfer', () => {
    expect(readProjectFile(MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>\s+<exclude domain="root"/,
    );
  });

  it('allows cleartext to loopback only in a release build', () => {
    const rules = readProjectFile('android/app/src/main/res/xml/network_security_config.xml');
    expect(readProjectFile(MANIFEST)).toContain(
      'android:networkSecurityConfig="@xml/network_security_config"',
    );
    expect(rules).toContain('<base-config cleartextTrafficPermitted="false" />');
    expect(listMatches(rules, />([^<]+)<\/domain>/g)).toEqual(['127.0.0.1', 'localhost']);
  });

  it.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', (variant) => {
    expect(
      readProjectFile(`android/app/src/${variant}/res/xml/network_security_config.xml`),
    ).toContain('<base-config cleartextTrafficPermitted="true" />');
  });

  it('maps Assistant actions to the two links', () => {
    const shortcuts = readProjectFile('android/app/src/main/res/xml/shortcuts.xml');
    expect(readProjectFile(MANIFEST)).toContain('android:resource="@xml/shortcuts"');
    expect(listMatches(shortcuts, /url-template android:value="(.+)"/g)).toEqual([
      'tensorside://connect{?server}',
      'tensorside://status{?server}',
    ]);
  });

  it('is a share target for one file and for several', () => {
    expect(listMatches(readProjectFile(MANIFEST), /intent\.action\.(SEND\w*)/g)).toEqual([
      'SEND',
      'SEND_MULTIPLE',
    ]);
  });

  it('builds the patched expo-sharing from its source', () => {
    expect(runAutolinking('resolve').configuration.buildFromSource).toContain('expo-sharing');
  });

  it('registers the widget', () => {
    expect(readProjectFile(MANIFEST)).toContain('<receiver android:name=".ServerStatusProvider"');
  });

  it('keeps the activity through folding, rotation and a keyboard change', () => {
    const [changes] = listMatches(readProjectFile(MANIFEST), /configChanges="([^"]+)"/g);
    expect(changes.split('|')).toEqual(
      expect.arrayContaining([
        'smallestScreenSize',
        'density',
        'fontScale',
        'locale',
        'layoutDirection',
        'orientation',
        'keyboard',
        'navigation',
      ]),
    );
  });
});
