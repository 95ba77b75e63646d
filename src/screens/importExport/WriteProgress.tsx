import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';

export function WriteProgress({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { cancelWrite } = useStoreActions('importExport');
  const percentage = Math.floor(progress * 100);
  const label = t('importExport.write.running');

  return (
    <ScreenFooter>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={tw`gap-2 py-3`}
      >
        <View style={tw`flex-row justify-between gap-3`}>
          <Text variant="bodyStrong" style={tw`shrink`}>
            {label}
          </Text>
          <Text variant="bodyMedium" color="textSecondary">{`${percentage}%`}</Text>
        </View>
        <View style={tw`h-2 overflow-hidden rounded-full bg-border`}>
          <View style={[tw`h-2 rounded-full bg-brand`, { width: `${percentage}%` }]} />
        </View>
      </View>
      <Button
        variant="secondary"
        title={t('common.cancel')}
        disabled={progress === 1}
        onPress={cancelWrite}
      />
    </ScreenFooter>
  );
}
