import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from '../dev/testing/projectFiles';
import { dependencies } from '../package.json';

const CODEGEN_TIMEOUT_MS = 120_000;

const libraryNames = Object.keys(dependencies).filter(name =>
  readdirSync(resolveProjectPath(`node_modules/${name}`)).includes('android'),
);

function runReactNative(...args) {
  return execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('react-native/cli.js'), ...args],
    { cwd: resolveProjectPath('.'), encoding: 'utf8' },
  );
}

let linkedLibraries;

beforeAll(() => {
  linkedLibraries = JSON.parse(runReactNative('config')).dependencies;
});

it('autolinks exactly the native dependencies', () => {
  expect(Object.keys(linkedLibraries)).toEqual(libraryNames);
});

it.each(libraryNames)('%s has an Android namespace', name => {
  const { sourceDir } = linkedLibraries[name].platforms.android;
  const buildScript = readProjectFile(`${sourceDir}/build.gradle`);

  // React Native's Gradle plugin derives a missing one from the manifest.
  expect(
    /\bnamespace\b/.test(buildScript) ||
      readProjectFile(`${sourceDir}/src/main/AndroidManifest.xml`).includes(
        'package=',
      ),
  ).toBe(true);
});

it.each(['minSdkVersion', 'compileSdkVersion'])(
  'no library declares a higher %s than the app',
  property => {
    const pattern = new RegExp(`${property}\\W+(\\d+)`, 'g');
    const [appVersion] = findCaptures(
      readProjectFile('android/build.gradle'),
      pattern,
    );
    const declarations = libraryNames.flatMap(name => {
      const { sourceDir } = linkedLibraries[name].platforms.android;
      return readdirSync(sourceDir)
        .filter(fileName =>
          /^(build\.gradle|gradle\.properties)$/.test(fileName),
        )
        .flatMap(fileName =>
          findCaptures(readProjectFile(`${sourceDir}/${fileName}`), pattern),
        )
        .map(version => ({ name, version: Number(version) }));
    });

    expect(declarations.map(({ name }) => name)).toContain(
      'react-native-vision-camera',
    );
    for (const { name, version } of declarations) {
      expect(version, name).toBeLessThanOrEqual(Number(appVersion));
    }
  },
);

it.each(libraryNames)('%s supports the iOS deployment target', name => {
  const [deploymentTarget] = findCaptures(
    readProjectFile('ios/Domivo.xcodeproj/project.pbxproj'),
    /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g,
  );
  const minimumVersions = findCaptures(
    readProjectFile(linkedLibraries[name].platforms.ios.podspecPath),
    /ios(?:\.deployment_target|_version)?\W+["']([\d.]+)["']/g,
  );

  expect(
    minimumVersions.filter(
      version => parseFloat(version) > parseFloat(deploymentTarget),
    ),
  ).toEqual([]);
});

it(
  'generates the New Architecture bindings for both platforms',
  () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'domivo-codegen-'));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));

    runReactNative('codegen', '--outputPath', outputDirectory);

    expect(
      readdirSync(outputDirectory, { recursive: true }).map(filePath =>
        path.basename(filePath),
      ),
    ).toEqual(
      expect.arrayContaining([
        'NativeRNPermissionsSpec.java',
        'RNPermissionsSpec.h',
        'RCTAppDependencyProvider.mm',
      ]),
    );
  },
  CODEGEN_TIMEOUT_MS,
);
