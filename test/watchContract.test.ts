// The watch app cannot be compiled without Xcode, so these tests read its source.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../src/domain/settings/settings';
import fixture from '../src/domain/watch/__fixtures__/watchPayload.json';
import { parseWatchMessage } from '../src/domain/watch/watchMessage';
import { DARK_COLORS } from '../src/theme/colors';
import { mapValues } from './factories';

const TARGET_DIRECTORY = join(__dirname, '../targets/watch');
const JSON_TYPE_BY_SWIFT_TYPE = {
  AnalyticsConsent: 'string',
  Bool: 'boolean',
  Date: 'number',
  'Date?': 'number',
  Int: 'number',
  NumberFormat: 'object',
  String: 'string',
  '[Currency]': 'object',
};

const readSource = (path) => readFileSync(join(TARGET_DIRECTORY, path), 'utf8');

function readDirectorySources(directory) {
  const names = readdirSync(join(TARGET_DIRECTORY, directory));
  return names.map((name) => readSource(join(directory, name))).join('\n');
}

function findGroups(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

it.each([
  ['Payload', fixture],
  ['NumberFormat', fixture.numberFormat],
  ['Currency', fixture.currencies[0]],
])('declares the keys and types of the fixture in the Swift struct %s', (name, value) => {
  const structPattern = new RegExp(`struct ${name}: Codable \\{([^}]+)\\}`);
  const [, body] = structPattern.exec(readSource('Model/Payload.swift'));
  const swiftTypeByKey = Object.fromEntries(findGroups(body, /let (\w+): (\S+)/g));

  expect(mapValues(swiftTypeByKey, (type) => JSON_TYPE_BY_SWIFT_TYPE[type])).toStrictEqual(
    mapValues(value, (field) => typeof field),
  );
});

it('supports the version of the fixture', () => {
  expect(readSource('Model/Payload.swift')).toContain(`supportedVersion = ${fixture.version}\n`);
});

it.each([
  ['acknowledgement', 'receivedAt', fixture.sentAt],
  ['consent', 'analyticsConsent', 'granted'],
])('sends the %s message with the key that the phone parses', (kind, key, value) => {
  expect(readSource('PhoneConnection.swift')).toContain(`["kind": "${kind}", "${key}": `);
  expect(parseWatchMessage({ kind, [key]: value })).toEqual({ kind, [key]: value });
});

it('imports only Foundation in Model', () => {
  const moduleNames = findGroups(readDirectorySources('Model'), /^import (\w+)/gm).flat();

  expect(new Set(moduleNames)).toEqual(new Set(['Foundation']));
});

it.each(LANGUAGES)('translates exactly the keys that the views use into %s', (language) => {
  const usedKeys = findGroups(readDirectorySources('Views'), /\bText\("([^"]+)"\)/g).map(([key]) =>
    key.replace(/\\\(\w+\)/, '%@'),
  );
  const strings = readSource(`${language}.lproj/Localizable.strings`);

  expect(
    findGroups(strings, /^"([^"]+)" = "[^"]+";$/gm)
      .flat()
      .sort(),
  ).toEqual(usedKeys.sort());
});

it("uses the colours of the phone's dark scheme", () => {
  const colors = findGroups(readSource('Views/Palette.swift'), /(\w+) = createColor\(0x(\w+)\)/g);

  expect(colors).not.toEqual([]);
  for (const [name, hex] of colors) expect(`#${hex}`).toBe(DARK_COLORS[name]);
});
