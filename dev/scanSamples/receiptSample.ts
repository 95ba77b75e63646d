import { createLine, type PrintedLine, type ScanSample } from './ScanSample';

const PAPER_BOX = { x: 510, y: 290, width: 580, height: 900 };
const LEFT_X = 552;
const RIGHT_X = 1048;
const CENTERED_TEXT = { x: 800, height: 18, align: 'center' } as const;
const RULE = { x: LEFT_X, width: RIGHT_X - LEFT_X, height: 2, fill: '#B9B6AE' };

function createRow(label: string, amount: string, y: number, isBold = false): PrintedLine[] {
  const style = { y, height: isBold ? 30 : 22, isBold };
  return [
    createLine(label, { ...style, x: LEFT_X }),
    createLine(amount, { ...style, x: RIGHT_X, align: 'right' }),
  ];
}

export const MEXICAN_RECEIPT: ScanSample = {
  backgroundColors: ['#7A4F35', '#2E1C12'],
  rectangles: [
    { ...PAPER_BOX, x: PAPER_BOX.x + 8, y: PAPER_BOX.y + 14, fill: '#000000', opacity: 0.25 },
    { ...PAPER_BOX, rx: 4, fill: '#FBFAF5' },
    { ...RULE, y: 432 },
    { ...RULE, y: 640 },
  ],
  barcode: { x: 660, y: 1070, width: 280, height: 70 },
  lines: [
    createLine('FONDA LA JACARANDA', { ...CENTERED_TEXT, y: 334, height: 27, isBold: true }),
    createLine('08/01/2027 14:32', { ...CENTERED_TEXT, y: 386 }),
    ...createRow('Tacos al pastor', '$135.00', 466),
    ...createRow('Sopa de tortilla', '$85.00', 524),
    ...createRow('Agua de jamaica', '$40.00', 582),
    ...createRow('SUBTOTAL', '$260.00', 674),
    ...createRow('IVA 16%', '$41.60', 732),
    ...createRow('TOTAL', '$301.60', 796, true),
    ...createRow('EFECTIVO', '$500.00', 868),
    ...createRow('CAMBIO', '$198.40', 926),
    createLine('GRACIAS POR SU VISITA', { ...CENTERED_TEXT, y: 1012 }),
  ],
};
