import assert from 'node:assert/strict';
import { LANGUAGES } from '../../src/domain/settings/settings';
import permissionTexts from '../../src/locales/permissions.json';
import { listExpoPodNames } from './autolinking';
import { findCaptures, readText } from './projectFiles';

const INFO_PLIST_PATH = 'ios/Kurso/Info.plist';
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';

export function checkIosProject(projectDirectory: string): void {
  checkWatchTarget(projectDirectory);
  checkPermissionTexts(projectDirectory);
  checkCapabilities(projectDirectory);
  checkOrientations(projectDirectory);
  assert(
    listExpoPodNames(projectDirectory).includes('StoreKitBilling'),
    'autolinking does not find the pod StoreKitBilling',
  );
}

function checkWatchTarget(projectDirectory: string): void {
  const project = readText(projectDirectory, 'ios/Kurso.xcodeproj/project.pbxproj');
  const expectedPatterns = [
    /\/\* Kurso \*\/ = \{\s+isa = PBXNativeTarget;[^}]+\/\* Embed Watch Content \*\//,
    /isa = PBXCopyFilesBuildPhase;[^}]+\/\* KursoWatch\.app in Embed Watch Content \*\//,
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.kurso\.watchkitapp"?;/,
    /INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?app\.kurso"?;/,
  ];
  for (const pattern of expectedPatterns) {
    assert(pattern.test(project), `watch target is not embedded: pattern=${pattern}`);
  }
  assert.match(
    readText(projectDirectory, 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json'),
    /"platform": "watchos"/,
  );
}

function checkPermissionTexts(projectDirectory: string): void {
  function readUsageTexts(path: string, pattern: RegExp): Record<string, string> {
    const entries = [...readText(projectDirectory, path).matchAll(pattern)]
      .map(([, key, text]) => [key, text])
      .filter(([key]) => key !== DEBUG_ONLY_USAGE_KEY);
    return Object.fromEntries(entries);
  }

  assert.deepEqual(
    readUsageTexts(INFO_PLIST_PATH, /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)</g),
    permissionTexts.en.ios,
  );
  for (const language of LANGUAGES) {
    const path = `ios/Kurso/Supporting/${language}.lproj/InfoPlist.strings`;
    const texts = readUsageTexts(path, /^(\w+) = "([^"]*)";$/gm);
    assert.deepEqual(texts, permissionTexts[language].ios);
    assert.deepEqual(Object.keys(texts), Object.keys(permissionTexts.en.ios));
  }
}

function checkCapabilities(projectDirectory: string): void {
  const entitlements = readText(projectDirectory, 'ios/Kurso/Kurso.entitlements');
  assert.deepEqual(findCaptures(entitlements, /<key>(.+)<\/key>/g), ['aps-environment']);
  assert.doesNotMatch(readText(projectDirectory, INFO_PLIST_PATH), /UIBackgroundModes/);
}

function checkOrientations(projectDirectory: string): void {
  const infoPlist = readText(projectDirectory, INFO_PLIST_PATH);

  function listOrientations(key: string): string[] {
    const [array = ''] = findCaptures(
      infoPlist,
      new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'),
    );
    return findCaptures(array, /UIInterfaceOrientation(\w+)/g);
  }

  assert.deepEqual(listOrientations('UISupportedInterfaceOrientations'), ['Portrait']);
  assert.deepEqual(listOrientations('UISupportedInterfaceOrientations~ipad'), [
    'Portrait',
    'PortraitUpsideDown',
    'LandscapeLeft',
    'LandscapeRight',
  ]);
}
