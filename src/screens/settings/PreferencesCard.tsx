import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/ListRow';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { APPEARANCES, CONVERTER_LAYOUTS } from '../../domain/settings/settings';
import { LANGUAGE_OPTIONS } from '../../locales/languages';
import { useDisplayCurrency } from '../../providers/selectors';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { ChoiceRow } from './ChoiceRow';
import { NumberFormatRow } from './NumberFormatRow';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions('settings');
  const settings = useStoreState('settings', (state) => state.settings);
  const displayCurrency = useDisplayCurrency();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ListCard>
      <ListRow
        icon="cash-outline"
        title={t('settings.displayCurrency')}
        value={displayCurrency}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChoiceRow
        icon="grid-outline"
        label={t('settings.layout')}
        options={CONVERTER_LAYOUTS.map((value) => ({
          value,
          label: t(`settings.layouts.${value}`),
          description: t(`settings.layoutDescriptions.${value}`),
        }))}
        value={settings.layout}
        onChange={(layout) => updateSettings({ layout })}
      />
      <ChoiceRow
        icon="contrast"
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
      <ChoiceRow
        icon="globe-outline"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <NumberFormatRow />
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={[displayCurrency]}
          onSelect={(code) => updateSettings({ displayCurrency: code })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ListCard>
  );
}
