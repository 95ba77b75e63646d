// Writes the app icons, and the flag or coin of every asset in the catalogue.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import assets from '../src/api/generated/assets.json';
import { LIGHT_COLORS } from '../src/theme/colors';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../src/theme/logo';

const { brand, onBrand, onDark } = LIGHT_COLORS;

const APP_ICONS = [
  { name: 'icon', size: 1024, stroke: onBrand, fill: brand, radius: 0, margin: -8 },
  { name: 'adaptive-icon', size: 1024, stroke: onBrand, fill: 'none', radius: 0, margin: 14 },
  { name: 'splash-icon', size: 512, stroke: brand, fill: onBrand, radius: 30, margin: 0 },
  { name: 'notification-icon', size: 96, stroke: onDark, fill: 'none', radius: 0, margin: -18 },
];

function drawAppIcon({ size, stroke, fill, radius, margin }: (typeof APP_ICONS)[number]): string {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <rect width="100" height="100" rx="${radius}" fill="${fill}"/>
    <path d="${LOGO_PATH}" fill="none" stroke="${stroke}" stroke-width="${LOGO_STROKE_WIDTH}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

/** An ISO 4217 code starts with its country's code. Codes starting with X have no country. */
function getIconPath({ code, kind }: (typeof assets)[number]): string {
  return kind === 'fiat'
    ? `node_modules/circle-flags/flags/${code.slice(0, 2).toLowerCase()}.svg`
    : `node_modules/cryptocurrency-icons/svg/color/${code.toLowerCase()}.svg`;
}

/** Makes the icon scalable, and drops its masks and filters, which are slow to draw on a phone. */
function simplifySvg(svg: string): string {
  const size = /width="(\d+)/.exec(svg)?.[1];
  const viewBox = /viewBox="([^"]+)"/.exec(svg)?.[1] ?? `0 0 ${size} ${size}`;
  return svg
    .replace(/^.*?<svg[^>]*>/s, `<svg viewBox="${viewBox}">`)
    .replace(/<mask id="a"><circle[^>]*\/><\/mask><g mask="url\(#a\)">/, '<g>')
    .replace(/<filter.*?<\/filter>| filter="[^"]*"/g, '')
    .trim();
}

for (const icon of APP_ICONS) {
  void sharp(Buffer.from(drawAppIcon(icon))).toFile(`assets/${icon.name}.png`);
}

const svgEntries = assets
  .filter((asset) => existsSync(getIconPath(asset)))
  .map((asset) => [asset.code, simplifySvg(readFileSync(getIconPath(asset), 'utf8'))]);
writeFileSync(
  'src/theme/generated/assetIcons.json',
  `${JSON.stringify(Object.fromEntries(svgEntries), null, 2)}\n`,
);
