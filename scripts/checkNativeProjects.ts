// Generates the iOS and Android projects in a temporary directory and checks their configuration.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../dev/stack/expo';
import { checkAndroidProject } from './nativeProjects/checkAndroidProject';
import { checkIosProject } from './nativeProjects/checkIosProject';

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/locales/permissions.json',
  'targets',
];

function generateProjects(projectDirectory: string): void {
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1', APPLE_TEAM_ID: 'TEAMID0000' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const projectDirectory = mkdtempSync(join(tmpdir(), 'kurso-prebuild-'));
try {
  generateProjects(projectDirectory);
  checkIosProject(projectDirectory);
  checkAndroidProject(projectDirectory);
  console.log('ios and android projects match the expected configuration');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
