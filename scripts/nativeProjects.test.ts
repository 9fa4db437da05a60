import { readdirSync } from 'node:fs';
import path from 'node:path';
import { APP_LINK_PREFIX, LANGUAGES, OAUTH_REDIRECT_URI } from '@domivo/domain';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { name as componentName } from '../app.json';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from '../dev/testing/projectFiles';
import { version } from '../package.json';
import { operatorConfig } from '../src/config/operatorConfig';

// RFC 8252, section 7.1: the redirect scheme is the application id.
const [applicationId] = OAUTH_REDIRECT_URI.split(':');
const [appLinkScheme] = APP_LINK_PREFIX.split(':');

function findPlistStrings(plist, key) {
  const [element] = plist.match(
    new RegExp(`<key>${key}</key>\\s*<(array|string)>.*?</\\1>`, 's'),
  );
  return findCaptures(element, /<string>(.*?)<\/string>/g);
}

it('embeds the current logo.svg in the app', () => {
  expect(operatorConfig.logoSvg).toBe(
    readProjectFile('src/assets/logo.svg').trim(),
  );
});

describe('Android project', () => {
  const sourceDirectory = 'android/app/src/main';
  const buildScript = readProjectFile('android/app/build.gradle');
  const manifest = readProjectFile(`${sourceDirectory}/AndroidManifest.xml`);
  const readResource = filePath =>
    readProjectFile(`${sourceDirectory}/res/${filePath}`);

  it('has the application id and the version of package.json', () => {
    expect(buildScript).toContain(`applicationId "${applicationId}"`);
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it('starts the component that index.js registers', () => {
    expect(
      readProjectFile(
        `${sourceDirectory}/java/app/domivo/subscriber/MainActivity.kt`,
      ),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  it('routes the OAuth redirect to AppAuth and deep links to the app', () => {
    expect(buildScript).toContain(`appAuthRedirectScheme: "${applicationId}"`);
    expect(findCaptures(manifest, /android:scheme="(.*?)"/g)).toEqual([
      appLinkScheme,
    ]);
  });

  it('excludes app data from backup and device transfer', () => {
    const rules = readResource('xml/data_extraction_rules.xml');

    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    for (const tag of ['cloud-backup', 'device-transfer']) {
      const [section] = rules.match(new RegExp(`<${tag}>.*</${tag}>`, 's'));
      expect(
        findCaptures(section, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    }
  });

  it('leaves cleartext to the React Native plugin, which denies it in release', () => {
    expect(manifest).toMatch(
      /usesCleartextTraffic="\$\{usesCleartextTraffic}"/,
    );
    expect(manifest).not.toContain('networkSecurityConfig');
    expect(buildScript).not.toContain('usesCleartextTraffic');
  });

  it('signs each build type with its own key', () => {
    expect(buildScript).toMatch(
      /release {\s+signingConfig signingConfigs\.release\s/,
    );
    expect(findCaptures(buildScript, /signingConfigs\.(\w+)/g)).toEqual([
      'debug',
      'release',
    ]);
  });

  it('reads the release key from the environment', () => {
    expect(findCaptures(buildScript, /System\.getenv\("(\w+)"\)/g)).toEqual([
      'ANDROID_KEYSTORE_PATH',
      'ANDROID_KEYSTORE_PASSWORD',
      'ANDROID_KEY_ALIAS',
      'ANDROID_KEY_PASSWORD',
    ]);
  });

  it('requests only the permissions that the app uses', () => {
    expect(
      findCaptures(
        manifest,
        /"android\.permission\.(\w+)"(?!\s+tools:node="remove")/g,
      ),
    ).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'RECORD_AUDIO',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
      'WAKE_LOCK',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
      'READ_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permissions to Android 9 and earlier', () => {
    expect(
      findCaptures(
        manifest,
        /_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g,
      ),
    ).toEqual(['28', '28']);
  });

  it('declares the supported languages', () => {
    expect(
      findCaptures(
        readResource('xml/locale_config.xml'),
        /android:name="(.*?)"/g,
      ),
    ).toEqual(LANGUAGES);
  });

  it('has the name and colours of operatorConfig', () => {
    const { name, primaryColor } = operatorConfig;

    expect(readResource('values/brand.xml')).toContain(`>${name}</string>`);
    expect(readResource('values/brand.xml')).toContain(primaryColor.light);
    expect(readResource('values-night/brand.xml')).toContain(primaryColor.dark);
  });

  it('defines every resource that it references', () => {
    const filePaths = readdirSync(
      resolveProjectPath(`${sourceDirectory}/res`),
      { recursive: true },
    );
    const markup = filePaths
      .filter(filePath => filePath.endsWith('.xml'))
      .map(readResource)
      .join('');
    const definedResources = [
      ...filePaths.map(
        filePath => `${filePath.match(/^[a-z]+/)}/${path.parse(filePath).name}`,
      ),
      ...[...markup.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `${type}/${name}`,
      ),
    ];
    const referencedResources = findCaptures(
      manifest + markup,
      /@((?:color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+)/g,
    );

    expect(referencedResources).toContain('drawable/splash_logo');
    expect(definedResources).toEqual(
      expect.arrayContaining(referencedResources),
    );
  });
});

describe('iOS project', () => {
  const project = readProjectFile('ios/Domivo.xcodeproj/project.pbxproj');
  const releasePlist = readProjectFile('ios/Domivo/Info.plist');

  /** Returns the values of the Debug and Release configurations, in order. */
  const findBuildSetting = name =>
    findCaptures(project, new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'));

  it('has the bundle id and the version of package.json', () => {
    expect(findBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      applicationId,
      applicationId,
    ]);
    expect(findBuildSetting('MARKETING_VERSION')).toEqual([version, version]);
  });

  it('starts the component that index.js registers', () => {
    expect(readProjectFile('ios/Domivo/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('compiles every Swift file', () => {
    const swiftFileNames = readdirSync(resolveProjectPath('ios/Domivo')).filter(
      fileName => fileName.endsWith('.swift'),
    );

    expect(findCaptures(project, /(\S+) in Sources \*\/,/g).sort()).toEqual(
      swiftFileNames.sort(),
    );
  });

  it.each([
    ['CFBundleDisplayName', [operatorConfig.name]],
    ['CFBundleURLSchemes', [applicationId, appLinkScheme]],
    ['CFBundleLocalizations', LANGUAGES],
    ['UIBackgroundModes', ['audio']],
  ])('sets %s to %j', (key, expectedValues) => {
    expect(findPlistStrings(releasePlist, key)).toEqual(expectedValues);
  });

  it('registers the font that the icon package ships', () => {
    const fontDirectory = resolveProjectPath(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    );

    expect(findPlistStrings(releasePlist, 'UIAppFonts')).toEqual(
      readdirSync(fontDirectory),
    );
  });

  it('has no cleartext exception in release', () => {
    expect(findBuildSetting('INFOPLIST_FILE')).toEqual([
      'Domivo/Debug/Info.plist',
      'Domivo/Info.plist',
    ]);
    expect(releasePlist).not.toContain('NSAppTransportSecurity');
  });

  it.each(LANGUAGES)('words every usage description in %s', language => {
    const filePath = `Domivo/${language}.lproj/InfoPlist.strings`;

    expect(project).toContain(`path = ${filePath};`);
    expect(
      findCaptures(readProjectFile(`ios/${filePath}`), /^"(\w+)" = ".+";$/gm),
    ).toEqual(findCaptures(releasePlist, /<key>(\w+UsageDescription)</g));
  });

  it('has a handler and a usage description for each requested permission', () => {
    const handlerNames = findCaptures(
      readProjectFile('ios/Podfile').match(/setup_permissions\(.*\)/)[0],
      /'(\w+)'/g,
    );
    const requestedNames = findCaptures(
      readProjectFile('src/platform/native/permissions.ts'),
      /PERMISSIONS\.IOS\.(\w+)/g,
    );

    expect(handlerNames.map(name => name.toUpperCase())).toEqual(
      requestedNames.map(name => name.replaceAll('_', '')),
    );
    for (const name of handlerNames) {
      expect(releasePlist).toContain(`<key>NS${name}UsageDescription</key>`);
    }
  });

  it('ships a privacy manifest with the required API reasons and no tracking', () => {
    const manifest = readProjectFile('ios/Domivo/PrivacyInfo.xcprivacy');

    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
    expect(
      findCaptures(manifest, /NSPrivacyAccessedAPICategory(\w+)/g),
    ).toEqual(['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace']);
    expect(manifest).not.toMatch(/Tracking<\/key>\s*<true/);
  });

  it('compiles the bytecode without debug information, as `npm run bundle` does', () => {
    expect(readProjectFile('ios/.xcode.env')).toMatch(
      /^export SOURCEMAP_FILE=/m,
    );
  });

  it('adds only local network access in debug', () => {
    const debugPlist = readProjectFile('ios/Domivo/Debug/Info.plist');
    const debugEntryPattern =
      /\s*<key>(?:NSAppTransportSecurity|NSLocalNetworkUsageDescription)<\/key>\s*<(\w+)>.*?<\/\1>/gs;

    expect(debugPlist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
    expect(debugPlist.replace(debugEntryPattern, '')).toBe(releasePlist);
  });

  it('has an opaque 1024 px app icon', async () => {
    const iconPath = resolveProjectPath(
      'ios/Domivo/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
