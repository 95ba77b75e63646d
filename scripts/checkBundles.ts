// Exports the production entry for iOS and Android, and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../dev/stack/expo';

const OUTPUT_DIRECTORY = 'build/export';
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|node_modules\/kurso-dev\//;

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'http://localhost:8000',
      APPLE_TEAM_ID: 'TEAMID0000',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['ios', 'android']) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(`source map lacks project-relative paths: platform=${platform}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle holds development code: ${developmentSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes of bytecode`,
  );
}

const assetBytes = readdirSync(`${OUTPUT_DIRECTORY}/assets`)
  .map((name) => statSync(`${OUTPUT_DIRECTORY}/assets/${name}`).size)
  .reduce((total, size) => total + size, 0);
console.log(`assets: ${assetBytes} bytes`);
