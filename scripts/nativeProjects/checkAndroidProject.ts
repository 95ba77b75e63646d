import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { listAndroidLibraryDirectories } from './autolinking';
import { findCaptures, readText } from './projectFiles';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const BLOCKED_PERMISSION_PATTERN = /<uses-permission android:name="([^"]+)" tools:node="remove"/g;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
];

export function checkAndroidProject(projectDirectory: string): void {
  const appDirectory = join(projectDirectory, 'android/app');
  const libraryDirectories = listAndroidLibraryDirectories(projectDirectory);

  checkPermissions(appDirectory, libraryDirectories);
  checkBackupRules(appDirectory);
  checkOrientations(appDirectory);
  assert(
    !libraryDirectories.some((directory) => directory.includes('react-native-watch-connectivity')),
    'react-native-watch-connectivity must not be autolinked on Android',
  );
}

/** Merges the manifests as Gradle would, except those of Maven artifacts, which are not local. */
function checkPermissions(appDirectory: string, libraryDirectories: string[]): void {
  const blockedNames = findCaptures(
    readText(appDirectory, MANIFEST_PATH),
    BLOCKED_PERMISSION_PATTERN,
  );
  const names = [appDirectory, ...libraryDirectories]
    .filter((directory) => existsSync(join(directory, MANIFEST_PATH)))
    .flatMap((directory) => findCaptures(readText(directory, MANIFEST_PATH), PERMISSION_PATTERN))
    .filter((name) => !blockedNames.includes(name));

  assert.deepEqual([...new Set(names)].sort(), EXPECTED_PERMISSIONS);
}

function checkBackupRules(appDirectory: string): void {
  const manifest = readText(appDirectory, MANIFEST_PATH);
  assert.match(manifest, /android:allowBackup="true"/);
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const [resourceName] = findCaptures(manifest, new RegExp(`${attribute}="@xml/(\\w+)"`, 'g'));
    assert(resourceName, `manifest lacks backup rules: attribute=${attribute}`);
    assert.match(
      readText(appDirectory, `src/main/res/xml/${resourceName}.xml`),
      /<include domain="file" path="SQLite\/"/,
    );
  }
}

function checkOrientations(appDirectory: string): void {
  assert.doesNotMatch(readText(appDirectory, MANIFEST_PATH), /android:screenOrientation/);
  assert.match(
    readText(appDirectory, 'src/main/java/app/kurso/MainActivity.kt'),
    /fun updateOrientationLock/,
  );
}
