import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenLegalPage } from '../../providers/useOpenLegalPage';

export function LegalCard(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const closeDisclaimer = (): void => setIsDisclaimerOpen(false);

  return (
    <ListCard>
      <ListRow
        icon="information-circle-outline"
        title={t('settings.disclaimer')}
        onPress={() => setIsDisclaimerOpen(true)}
      />
      <ListRow
        role="link"
        icon="shield-checkmark-outline"
        title={t('common.privacyPolicy')}
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        role="link"
        icon="document-text-outline"
        title={t('common.terms')}
        onPress={() => openLegalPage('terms')}
      />
      {isDisclaimerOpen && (
        <Sheet title={t('settings.disclaimer')} onClose={closeDisclaimer}>
          <Text color="textSecondary">{t('common.disclaimer')}</Text>
          <Button title={t('onboarding.disclaimer.accept')} onPress={closeDisclaimer} />
        </Sheet>
      )}
    </ListCard>
  );
}
