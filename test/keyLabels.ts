/** The translation key of the label of each keypad key that is not a digit. */
export const KEY_LABEL_KEYS = {
  C: 'converter.keys.clear',
  '⌫': 'converter.keys.backspace',
  '(': 'converter.keys.open',
  ')': 'converter.keys.close',
  '÷': 'converter.keys.divide',
  '×': 'converter.keys.multiply',
  '−': 'converter.keys.minus',
  '+': 'converter.keys.plus',
  '.': 'converter.keys.decimal',
};
