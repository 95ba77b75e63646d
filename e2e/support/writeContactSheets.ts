import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';
import { SCREENSHOT_DIRECTORY } from './captureVariants';

const SHEET_WIDTH = 2100;
const ROW_COUNT = 2;
const CAPTION_HEIGHT = 28;
const BACKGROUND = '#8A909B';

function getModificationTime(path) {
  return statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function addCaption(path) {
  const caption = `<svg width="340" height="${CAPTION_HEIGHT}">
    <text x="4" y="20" font-family="sans-serif" font-size="17">${basename(path, '.png')}</text>
  </svg>`;
  return sharp(path)
    .extend({ top: CAPTION_HEIGHT, left: 6, right: 6, background: BACKGROUND })
    .composite([{ input: Buffer.from(caption), gravity: 'northwest' }])
    .toBuffer();
}

async function writeSheetsOfDirectory(directory) {
  const paths = readdirSync(directory).map((name) => `${directory}/${name}`);
  const sheetTime = getModificationTime(`${directory}-1.png`);
  if (paths.every((path) => getModificationTime(path) < sheetTime)) return;

  const columnCount = Math.floor(SHEET_WIDTH / (await sharp(paths[0]).metadata()).width);
  for (let sheetNumber = 1; paths.length > 0; sheetNumber += 1) {
    const images = await Promise.all(paths.splice(0, columnCount * ROW_COUNT).map(addCaption));
    const join = { across: Math.min(columnCount, images.length), background: BACKGROUND };
    const sheet = images.length === 1 ? sharp(images[0]) : sharp(images, { join });
    await sheet.toFile(`${directory}-${sheetNumber}.png`);
  }
}

/** Joins the screenshots of each directory into sheets beside it. */
export default async function writeContactSheets() {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  for (const entry of readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true })) {
    if (entry.isDirectory()) await writeSheetsOfDirectory(`${SCREENSHOT_DIRECTORY}/${entry.name}`);
  }
}
