import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackButton } from '../../components/useBackButton';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useRemainingScanCount } from './useRemainingScanCount';
import { useScanActions } from './useScanActions';

export function ScanFailure({ status }: { status: 'noPrice' | 'unreadable' }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { resetScan } = useStoreActions('scan');
  const { scanFromLibrary } = useScanActions();
  const hasLimit = useRemainingScanCount() !== null;
  const title = t(`scan.${status}.title`);
  useAnnouncement(title);
  useBackButton(resetScan);

  function chooseAnotherImage(): void {
    resetScan();
    void scanFromLibrary();
  }

  return (
    <>
      <View style={tw`flex-row gap-3 py-1`}>
        <View style={tw`size-12 items-center justify-center rounded-full bg-accentBackground`}>
          <Icon name={status === 'noPrice' ? 'search' : 'alert-circle-outline'} color="accent" />
        </View>
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">
            {t(`scan.${status}.message`)} {hasLimit && t('scan.notCounted')}
          </Text>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        <Button
          variant="secondary"
          title={t('scan.chooseImage')}
          style={tw`grow`}
          onPress={chooseAnotherImage}
        />
        <Button title={t('common.retry')} style={tw`min-w-36 grow`} onPress={resetScan} />
      </View>
    </>
  );
}
