import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { PremiumBadge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { useConverterRates } from '../costTools/ConverterRatesProvider';
import { ExpressionText } from './ExpressionText';
import { RowMenuSheet } from './RowMenuSheet';
import type { ConverterRow } from './useConversion';

const PLACEHOLDER_LABEL_KEYS = { locked: 'common.premium', loading: 'common.loading' } as const;

export type CellColors = Record<'amount' | 'expression' | 'menuIcon', ColorName>;

interface AmountCellProps {
  row: ConverterRow;
  variant: TextVariant;
  colors: CellColors;
  style: StyleProp<ViewStyle>;
}

/** A row's value. A tap makes the row the source; the dots or a long press open its menu. */
export function AmountCell({ row, variant, colors, style }: AmountCellProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openPaywall = useOpenPaywall();
  const { selectSource } = useStoreActions('converter');
  const { rates, past } = useConverterRates();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { code, state, amountText, expressionText, noteText } = row;
  const hasAmount = state === 'source' || state === 'target';
  const label = `${hasAmount ? amountText : t(PLACEHOLDER_LABEL_KEYS[state])} ${code}`;

  function handlePress(): void {
    // A locked row has no close loaded, so on a past date it has no value to carry when unlocked.
    const onUnlock = past ? undefined : () => selectSource(code);
    if (state === 'locked') openPaywall({ kind: 'asset', assetCode: code }, onUnlock);
    else selectSource(code, rates);
  }

  return (
    <View style={[tw`flex-1 flex-row rounded-field`, style]}>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={16}
        color={colors.menuIcon}
        label={t('converter.row.options', { code })}
        style={tw`pr-2`}
        onPress={() => setIsMenuOpen(true)}
      />
      <Touchable
        role="radio"
        aria-checked={state === 'source'}
        aria-label={noteText === '' ? label : `${label}, ${noteText}`}
        accessibilityHint={t('converter.selectSourceHint')}
        style={tw`flex-1 items-end justify-center py-1 pr-3.5`}
        onPress={handlePress}
        onLongPress={() => setIsMenuOpen(true)}
      >
        {expressionText !== '' && (
          <ExpressionText text={expressionText} color={colors.expression} />
        )}
        {noteText !== '' && (
          <Text
            variant="caption"
            color={colors.expression}
            maxFontSizeMultiplier={1.4}
            style={tw`text-right`}
          >
            {noteText}
          </Text>
        )}
        {state === 'locked' && <PremiumBadge />}
        {state === 'loading' && <Skeleton style={tw`h-5 w-24`} />}
        {hasAmount && (
          <AmountText variant={variant} color={colors.amount} align="right" style={tw`w-full`}>
            {amountText}
          </AmountText>
        )}
      </Touchable>
      {isMenuOpen && <RowMenuSheet row={row} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
