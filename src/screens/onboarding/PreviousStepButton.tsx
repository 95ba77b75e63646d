import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../components/useBackButton';
import { useTheme } from '../../providers/theme';

/** While it is mounted, Android's back button also calls `onPress`. */
export function PreviousStepButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  useBackButton(onPress);
  return (
    <IconButton
      icon="arrow-back"
      color="onBrand"
      label={t('common.back')}
      style={tw`-ml-2.5`}
      onPress={onPress}
    />
  );
}
