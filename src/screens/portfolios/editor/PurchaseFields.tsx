import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { DateField } from '../../../components/forms/DateField';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { TRADE_SIDES } from '../../../domain/portfolio/ledger';
import { MIN_PURCHASE_DATE } from '../../../domain/portfolio/validatePurchase';
import { useTheme } from '../../../providers/theme';
import { useCurrentDate } from '../../../providers/useCurrentDate';
import { useIsLargeText } from '../../../providers/useIsLargeText';
import { AssetField } from './AssetField';
import { PriceField } from './PriceField';
import { QuantityField } from './QuantityField';
import { usePurchaseField } from './usePurchaseField';
import type { PurchaseEditorProps, PurchaseForm } from './usePurchaseForm';

export function PurchaseFields(props: PurchaseEditorProps & { form: PurchaseForm }): ReactNode {
  const { form, editedPurchase } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const currentDate = useCurrentDate();
  const isLargeText = useIsLargeText();
  const side = usePurchaseField(form, 'side');
  const date = usePurchaseField(form, 'date');
  const { ref: feeRef, ...fee } = usePurchaseField(form, 'fee');
  const { ref: noteRef, ...note } = usePurchaseField(form, 'note');
  const priceCurrency = useWatch({ control: form.control, name: 'priceCurrency' });

  return (
    <>
      <SegmentedControl
        label={t('portfolios.editor.side')}
        options={TRADE_SIDES.map((value) => ({
          value,
          label: t(`portfolios.editor.sides.${value}`),
        }))}
        value={side.value}
        onChange={side.onChange}
      />
      <AssetField form={form} />
      <QuantityField {...props} />
      <PriceField form={form} isNew={!editedPurchase} />
      <View style={tw.style('gap-3', !isLargeText && 'flex-row')}>
        <DateField
          label={t('portfolios.editor.date')}
          value={date.value}
          error={date.error}
          minimumDate={MIN_PURCHASE_DATE}
          maximumDate={currentDate}
          containerStyle={!isLargeText && tw`w-[54%]`}
          onChange={date.onChange}
        />
        <NumberField
          ref={feeRef}
          label={t('portfolios.editor.fee')}
          placeholder="0"
          value={fee.value}
          error={fee.error}
          suffix={<Text color="textSecondary">{priceCurrency}</Text>}
          containerStyle={!isLargeText && tw`flex-1`}
          onChangeText={fee.onChange}
        />
      </View>
      <TextField
        ref={noteRef}
        label={t('portfolios.editor.note')}
        placeholder={t('portfolios.editor.optional')}
        multiline
        value={note.value}
        error={note.error}
        onChangeText={note.onChange}
      />
    </>
  );
}
