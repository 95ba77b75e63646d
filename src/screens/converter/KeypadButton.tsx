import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { KeypadKey } from '../../domain/converter/amountInput';
import { isOperator } from '../../domain/expression/tokenizeExpression';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import type { ColorName } from '../../theme/colors';

/** The keys other than digits, which need no label and take the text colour. */
const SYMBOL_KEYS: Partial<Record<KeypadKey, { labelKey: ParseKeys; color: ColorName }>> = {
  clear: { labelKey: 'converter.keys.clear', color: 'textSecondary' },
  '(': { labelKey: 'converter.keys.open', color: 'textSecondary' },
  ')': { labelKey: 'converter.keys.close', color: 'textSecondary' },
  '÷': { labelKey: 'converter.keys.divide', color: 'accent' },
  '×': { labelKey: 'converter.keys.multiply', color: 'accent' },
  '−': { labelKey: 'converter.keys.minus', color: 'accent' },
  '+': { labelKey: 'converter.keys.plus', color: 'accent' },
  '.': { labelKey: 'converter.keys.decimal', color: 'text' },
  backspace: { labelKey: 'converter.keys.backspace', color: 'text' },
};

interface KeypadButtonProps {
  keypadKey: KeypadKey;
  onKey(key: KeypadKey): void;
}

export function KeypadButton({ keypadKey, onKey }: KeypadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { decimalSeparator } = useFormatter().numberFormat;
  const symbolKey = SYMBOL_KEYS[keypadKey];
  const background = isOperator(keypadKey) ? 'bg-accentBackground' : 'bg-surfaceMuted';

  return (
    <Touchable
      aria-label={symbolKey ? t(symbolKey.labelKey) : keypadKey}
      style={tw`flex-1 items-center justify-center rounded-field ${background}`}
      onPress={() => onKey(keypadKey)}
      onLongPress={keypadKey === 'backspace' ? () => onKey('clear') : undefined}
    >
      {keypadKey === 'backspace' ? (
        <Icon name="backspace-outline" size={26} />
      ) : (
        <Text variant="key" color={symbolKey?.color} maxFontSizeMultiplier={1.4}>
          {keypadKey === 'clear' ? 'C' : keypadKey.replace('.', decimalSeparator)}
        </Text>
      )}
    </Touchable>
  );
}
