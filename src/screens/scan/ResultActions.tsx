import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useAppNavigation } from '../../providers/navigation';
import { useSetting, useTier } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { Conversion } from './Conversion';

export function ResultActions({ amount, sourceCode, targetCode }: Conversion): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const tier = useTier();
  const layout = useSetting('layout');
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const { resetScan } = useStoreActions('scan');
  const { addRow, enterAmount, moveRow } = useStoreActions('converter');

  function openInConverter(): void {
    if (amount === null) return;
    enterAmount(amount, sourceCode);
    addRow(targetCode);
    if (layout === 'classic') {
      // The classic layout shows only the first two rows.
      moveRow(sourceCode, 0);
      moveRow(targetCode, 1);
    }
    navigation.navigate('Tabs', { screen: 'Converter' });
    resetScan();
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      <Button variant="secondary" title={t('common.retry')} style={tw`grow`} onPress={resetScan} />
      {canUseAsset(tier, sourceCode) ? (
        <Button
          title={t('scan.result.useInConverter')}
          disabled={amount === null}
          style={tw`max-w-full grow-2`}
          onPress={openInConverter}
        />
      ) : (
        <Button
          title={t('scan.result.unlock', { code: sourceCode })}
          style={tw`max-w-full grow-2`}
          onPress={() => openPaywall({ kind: 'asset', assetCode: sourceCode })}
        />
      )}
    </View>
  );
}
