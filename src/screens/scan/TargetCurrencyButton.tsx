import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../components/AssetIcon';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';

export function TargetCurrencyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { setTargetCode } = useStoreActions('scan');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('scan.result.targetHint')}
        style={tw`flex-row items-center gap-1.5`}
        onPress={() => setIsPickerOpen(true)}
      >
        <AssetIcon code={code} size={20} />
        <Text variant="label" color="textSecondary">
          {t('scan.result.target', { code })}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={[code]}
          onSelect={setTargetCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
