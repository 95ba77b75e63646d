import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { calculateFormTotal } from '../../../domain/portfolio/purchaseSchema';
import { useTheme } from '../../../providers/theme';
import { MoneyText } from '../MoneyText';
import type { PurchaseForm } from './usePurchaseForm';

/** The live total and Save, below any failure that belongs to no field. */
export function PurchaseFooter({
  form,
  onSave,
}: {
  form: PurchaseForm;
  onSave(): void;
}): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { errors, isSubmitting } = useFormState({ control });
  const [side, quantity, unitPrice, fee, priceCurrency] = useWatch({
    control,
    name: ['side', 'quantity', 'unitPrice', 'fee', 'priceCurrency'],
  });

  return (
    <>
      {errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      <View accessible style={tw`flex-row items-center gap-3`}>
        <Text color="textSecondary">{t('portfolios.editor.total')}</Text>
        <MoneyText
          align="right"
          value={calculateFormTotal({ side, quantity, unitPrice, fee })}
          currencyCode={priceCurrency}
          style={tw`flex-1`}
        />
      </View>
      <Button title={t('common.save')} isBusy={isSubmitting} onPress={onSave} />
    </>
  );
}
