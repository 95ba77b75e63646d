import { execFileSync } from 'node:child_process';

const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

interface ExpoModules {
  modules: { pods?: { podName: string }[]; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Result>(directory: string, command: string, platform: string): Result {
  const parameters = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, parameters, { cwd: directory }).toString());
}

export function listExpoPodNames(projectDirectory: string): string[] {
  const { modules } = runAutolinking<ExpoModules>(projectDirectory, 'resolve', 'apple');
  return modules.flatMap(({ pods = [] }) => pods.map(({ podName }) => podName));
}

export function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = runAutolinking<ExpoModules>(projectDirectory, 'resolve', 'android');
  const { dependencies } = runAutolinking<ReactNativeModules>(
    projectDirectory,
    'react-native-config',
    'android',
  );
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
