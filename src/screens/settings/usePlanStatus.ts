import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { useStoreState } from '../../providers/stores';

export function usePlanStatus(): { title: string; description: string } {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tier, entitlement, pendingReceipt } = useStoreState('entitlement', (state) => state);

  if (tier === 'premium' && entitlement) {
    const date = formatDate(getLocalDate(entitlement.expiresAt ?? entitlement.verifiedAt));
    return {
      title: t(
        entitlement.plan === 'family' ? 'premium.status.family' : 'premium.status.individual',
      ),
      description: t(
        entitlement.isFamilyShared ? 'premium.status.shared' : 'premium.status.active',
        { date },
      ),
    };
  }
  if (pendingReceipt !== null || entitlement?.premium) {
    return { title: t('premium.status.unverified'), description: t('premium.status.connect') };
  }
  return {
    title: t('premium.status.free'),
    description: t(entitlement?.expiresAt ? 'premium.status.ended' : 'premium.status.invitation'),
  };
}
