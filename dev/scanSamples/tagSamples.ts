import { createLine, SAMPLE_SIZE, type ScanSample } from './ScanSample';

const TAG_BOX = { x: 470, y: 530, width: 660, height: 420 };
const TEXT_X = 514;
const BARCODE_BOX = { x: 900, y: 858, width: 186, height: 56 };

/** Returns a shelf edge with a tag of `paperColor` on it. */
function createShelf(shelfColor: string, paperColor: string): ScanSample['rectangles'] {
  const shelf = { x: 0, width: SAMPLE_SIZE };
  return [
    { ...shelf, y: 490, height: 190, fill: '#000000', opacity: 0.18 },
    { ...shelf, y: 480, height: 180, fill: shelfColor },
    { ...shelf, y: 480, height: 14, fill: '#FFFFFF', opacity: 0.22 },
    { ...TAG_BOX, y: TAG_BOX.y + 14, rx: 20, fill: '#000000', opacity: 0.25 },
    { ...TAG_BOX, rx: 18, fill: paperColor },
  ];
}

export const DOLLAR_TAG: ScanSample = {
  backgroundColors: ['#5E584E', '#25221E'],
  rectangles: createShelf('#8A6A48', '#FAFAF7'),
  barcode: BARCODE_BOX,
  lines: [
    createLine('HOUSE BLEND COFFEE 12 OZ', { x: TEXT_X, y: 578, height: 26, isBold: true }),
    createLine('$12.99', { x: 800, y: 670, height: 120, isBold: true, align: 'center' }),
    createLine('Was', { x: TEXT_X, y: 872, height: 28 }),
    createLine('$15.49', { x: 620, y: 872, height: 28 }),
  ],
};

export const RUSSIAN_TAG: ScanSample = {
  backgroundColors: ['#4C5A66', '#1C232A'],
  rectangles: createShelf('#9AA5AE', '#FFE14D'),
  barcode: BARCODE_BOX,
  lines: [
    createLine('Сыр Российский 45%, 200 г', { x: TEXT_X, y: 578, height: 28, isBold: true }),
    createLine('249', { x: 530, y: 660, height: 145, isBold: true }),
    createLine('90 ₽', { x: 940, y: 660, height: 48, isBold: true }),
    createLine('Без карты', { x: TEXT_X, y: 874, height: 22 }),
    createLine('319,00 ₽', { x: 700, y: 872, height: 25 }),
  ],
};

export const EURO_TAG: ScanSample = {
  backgroundColors: ['#4F6152', '#1D261F'],
  rectangles: createShelf('#B08D5F', '#F7F1E3'),
  barcode: BARCODE_BOX,
  lines: [
    createLine('ACEITE DE OLIVA 750 ML', { x: TEXT_X, y: 578, height: 26, isBold: true }),
    createLine('8,45 €', { x: 800, y: 670, height: 120, isBold: true, align: 'center' }),
    createLine('Origen: Jaén', { x: TEXT_X, y: 874, height: 24 }),
  ],
};
