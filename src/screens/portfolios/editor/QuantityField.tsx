import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { NumberField } from '../../../components/forms/NumberField';
import { ZERO } from '../../../domain/money/decimal';
import { formatFieldText } from '../../../domain/money/fieldText';
import { getSellableQuantity } from '../../../domain/portfolio/ledger';
import { useFormatter } from '../../../providers/formatter';
import { useTheme } from '../../../providers/theme';
import { useFormatUnits } from '../useFormatUnits';
import { usePurchaseField } from './usePurchaseField';
import type { PurchaseEditorProps, PurchaseForm } from './usePurchaseForm';

const LEADING_MINUS_PATTERN = /^\s*[-−]/;

export function QuantityField({
  form,
  portfolio,
  editedPurchase,
}: PurchaseEditorProps & { form: PurchaseForm }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { numberFormat } = useFormatter();
  const formatUnits = useFormatUnits();
  const { ref, value, error, onChange } = usePurchaseField(form, 'quantity');
  const [side, assetCode, date] = useWatch({
    control: form.control,
    name: ['side', 'assetCode', 'date'],
  });
  const isNewSale = side === 'sell' && !editedPurchase;
  const ledger = portfolio.ledgers.find((item) => item.assetCode === assetCode);
  const sellableQuantity = useMemo(
    () => (ledger ? getSellableQuantity(ledger, date) : ZERO),
    [ledger, date],
  );

  /** A minus sign moves to the Buy/Sell switch, so that the two never disagree. */
  function changeText(text: string): void {
    if (LEADING_MINUS_PATTERN.test(text)) form.setValue('side', 'sell', { shouldDirty: true });
    onChange(text.replace(LEADING_MINUS_PATTERN, ''));
  }

  return (
    <NumberField
      ref={ref}
      label={t('portfolios.editor.quantity')}
      placeholder="0"
      value={value}
      error={error}
      hint={
        isNewSale
          ? t('portfolios.editor.sellable', { quantity: formatUnits(sellableQuantity, assetCode) })
          : undefined
      }
      suffix={
        <>
          {isNewSale && !sellableQuantity.isZero() && (
            <TextLink
              role="button"
              title={t('portfolios.editor.sellAll')}
              style={tw`items-center`}
              onPress={() => onChange(formatFieldText(sellableQuantity, numberFormat))}
            />
          )}
          <Text color="textSecondary">{assetCode}</Text>
        </>
      }
      onChangeText={changeText}
    />
  );
}
