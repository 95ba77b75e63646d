import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { useStoreActions } from '../../providers/stores';

export function DisclaimerStep(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions('settings');
  return (
    <>
      <ScrollContent>
        <EmptyState
          illustration="shield-checkmark"
          hasAssetIcons
          title={t('onboarding.disclaimer.title')}
          message={t('common.disclaimer')}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button
          title={t('onboarding.disclaimer.accept')}
          onPress={() => updateSettings({ isOnboardingComplete: true })}
        />
      </ScreenFooter>
    </>
  );
}
