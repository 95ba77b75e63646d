import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { BenefitList } from './BenefitList';

export function PaywallSuccess({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('premium.success.title'));
  return (
    <StackScreen
      title={t('common.premium')}
      exitAction="close"
      footer={<Button title={t('common.continue')} onPress={onClose} />}
    >
      <ScrollContent>
        <EmptyState
          illustration="diamond"
          hasAssetIcons
          title={t('premium.success.title')}
          message={t('premium.success.message')}
        >
          <Card>
            <BenefitList iconColor="accent" textColor="text" />
          </Card>
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
