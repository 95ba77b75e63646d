import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { TextLink } from '../../components/TextLink';
import type { AnalyticsConsent } from '../../domain/settings/settings';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useOpenLegalPage } from '../../providers/useOpenLegalPage';

export function ConsentStep({ onComplete }: { onComplete(): void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { updateSettings } = useStoreActions('settings');
  const openLegalPage = useOpenLegalPage();

  function submitConsent(analyticsConsent: AnalyticsConsent): void {
    updateSettings({ analyticsConsent });
    onComplete();
  }

  return (
    <>
      <ScrollContent contentContainerStyle={tw`py-0`}>
        <EmptyState
          illustration="analytics"
          title={t('onboarding.consent.title')}
          message={t('onboarding.consent.message')}
        >
          <TextLink
            title={t('common.privacyPolicy')}
            style={tw`self-center`}
            onPress={() => openLegalPage('privacy')}
          />
        </EmptyState>
      </ScrollContent>
      <ScreenFooter>
        <Button title={t('onboarding.consent.allow')} onPress={() => submitConsent('granted')} />
        <Button
          variant="secondary"
          title={t('onboarding.consent.deny')}
          onPress={() => submitConsent('denied')}
        />
      </ScreenFooter>
    </>
  );
}
