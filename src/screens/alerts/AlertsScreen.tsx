import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Hero, HeroButton } from '../../components/Hero';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { MAX_ALERT_COUNT } from '../../domain/alerts/alert';
import { useAppNavigation } from '../../providers/navigation';
import { useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { AlertList } from './AlertList';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const alerts = useStoreState('alerts', (state) => state.alerts);

  function openNewAlert(): void {
    if (alerts.length < MAX_ALERT_COUNT) navigation.navigate('AlertEditor', {});
    else showToast(t('alerts.syncErrors.limitReached', { limit: MAX_ALERT_COUNT }), 'error');
  }

  return (
    <View style={tw`flex-1`}>
      <Hero
        title={t('common.tabs.Alerts')}
        actions={<HeroButton icon="add" label={t('alerts.add')} onPress={openNewAlert} />}
      />
      {alerts.length > 0 ? (
        <AlertList alerts={alerts} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="notifications"
            hasAssetIcons
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message')}
          >
            <Button title={t('alerts.editor.newTitle')} onPress={openNewAlert} />
          </EmptyState>
        </ScrollContent>
      )}
    </View>
  );
}
