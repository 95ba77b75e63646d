import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { AssetPickerSheet } from '../../../components/assetPicker/AssetPickerSheet';
import { NumberField } from '../../../components/forms/NumberField';
import { useTheme } from '../../../providers/theme';
import { useMarketPrice } from './useMarketPrice';
import { usePurchaseField } from './usePurchaseField';
import type { PurchaseForm } from './usePurchaseForm';

/** The price of a new purchase follows the market price until the user edits it. */
export function PriceField({ form, isNew }: { form: PurchaseForm; isNew: boolean }): ReactNode {
  const { control, resetField } = form;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { ref, value, error, onChange } = usePurchaseField(form, 'unitPrice');
  const { value: priceCurrency, onChange: changeCurrency } = usePurchaseField(
    form,
    'priceCurrency',
  );
  const [assetCode, date] = useWatch({ control, name: ['assetCode', 'date'] });
  const { fieldText, hint } = useMarketPrice({ assetCode, priceCurrency, date });
  const [followsMarket, setFollowsMarket] = useState(isNew);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A new default value, so that a suggested price does not count as an unsaved change.
  useEffect(() => {
    if (followsMarket) resetField('unitPrice', { defaultValue: fieldText });
  }, [followsMarket, fieldText, resetField]);

  return (
    <>
      <NumberField
        ref={ref}
        label={t('portfolios.editor.unitPrice')}
        selectTextOnFocus={followsMarket}
        value={value}
        error={error}
        hint={hint}
        suffix={
          <Touchable
            aria-label={t('portfolios.editor.priceCurrency', { code: priceCurrency })}
            style={tw`flex-row items-center gap-2`}
            onPress={() => setIsPickerOpen(true)}
          >
            <Text variant="bodyMedium">{priceCurrency}</Text>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        }
        onChangeText={(text) => {
          setFollowsMarket(false);
          onChange(text);
        }}
      />
      {isPickerOpen && (
        <AssetPickerSheet
          includesDelisted
          selectedCodes={[priceCurrency]}
          onSelect={changeCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
