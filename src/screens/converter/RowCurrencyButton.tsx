import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AssetIcon } from '../../components/AssetIcon';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';

const MAX_CODE_SCALE = 1.4;
// Every row reserves the width of four letters, so that the amount cells align.
const CODE_WIDTH = 48;
const ICONS_WIDTH = 60;

/** The flag and code of a modern row. It opens the picker that changes the row's asset. */
export const RowCurrencyButton = memo(function RowCurrencyButton({
  code,
}: {
  code: string;
}): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { replaceRow } = useStoreActions('converter');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const codeScale = Math.min(useWindowDimensions().fontScale, MAX_CODE_SCALE);

  return (
    <>
      <Touchable
        aria-label={t('common.changeCurrency', { code })}
        style={[tw`flex-row items-center`, { minWidth: ICONS_WIDTH + CODE_WIDTH * codeScale }]}
        onPress={() => setIsPickerOpen(true)}
      >
        <View style={tw`rounded-full bg-cell p-0.5`}>
          <AssetIcon code={code} size={32} />
        </View>
        <Text
          variant="bodyStrong"
          color="onBrand"
          maxFontSizeMultiplier={MAX_CODE_SCALE}
          style={tw`ml-2 mr-0.5`}
        >
          {code}
        </Text>
        <Icon name="chevron-down" size={14} color="onBrand" />
      </Touchable>
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={[code]}
          onSelect={(newCode) => replaceRow(code, newCode)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
