import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../../components/Toast';
import type { KeypadKey } from '../../domain/converter/amountInput';
import { MAX_EXPRESSION_LENGTH } from '../../domain/expression/evaluateExpression';
import { useServices } from '../../providers/services';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { KeypadButton } from './KeypadButton';

const KEY_ROWS: KeypadKey[][] = [
  ['clear', '(', ')', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['.', '0', '000', 'backspace'],
];

export function Keypad(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { haptics } = useServices();
  const { pressKey } = useStoreActions('converter');

  function handleKey(key: KeypadKey): void {
    haptics.playTick();
    const isAccepted = pressKey(key);
    if (!isAccepted) showToast(t('converter.tooLong', { limit: MAX_EXPRESSION_LENGTH }), 'info');
  }

  return (
    <View style={tw`flex-1 gap-2`}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={tw`flex-1 flex-row gap-2`}>
          {keys.map((key) => (
            <KeypadButton key={key} keypadKey={key} onKey={handleKey} />
          ))}
        </View>
      ))}
    </View>
  );
}
