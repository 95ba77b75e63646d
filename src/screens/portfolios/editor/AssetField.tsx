import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/AssetIcon';
import { AssetPickerSheet } from '../../../components/assetPicker/AssetPickerSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { useFormatter } from '../../../providers/formatter';
import { usePurchaseField } from './usePurchaseField';
import type { PurchaseForm } from './usePurchaseForm';

export function AssetField({ form }: { form: PurchaseForm }): ReactNode {
  const { t } = useTranslation();
  const { formatAssetName } = useFormatter();
  const { value, error, onChange } = usePurchaseField(form, 'assetCode');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('portfolios.editor.asset')}
        prefix={<AssetIcon code={value} size={28} />}
        value={formatAssetName(value)}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <AssetPickerSheet
          includesDelisted
          selectedCodes={[value]}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
