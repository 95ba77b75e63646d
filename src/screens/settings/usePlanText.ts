import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { useStoreState } from '../../providers/stores';
import { usePlanStatus } from '../paywall/usePlanStatus';

export function usePlanText(): { title: string; description: string } {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = usePlanStatus();
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  const planName = t(`premium.status.${entitlement?.plan === 'family' ? 'family' : 'individual'}`);

  switch (status) {
    case 'free':
      return { title: t('premium.status.free'), description: t('premium.status.invitation') };
    case 'ended':
      return { title: t('premium.status.free'), description: t('premium.status.ended') };
    case 'unverified':
      return { title: t('premium.status.unverified'), description: t('premium.status.connect') };
    case 'renewing':
      return { title: planName, description: t('premium.status.renewing') };
    case 'active':
      return {
        title: planName,
        description: t(`premium.status.${entitlement?.isFamilyShared ? 'shared' : 'active'}`, {
          date: entitlement?.expiresAt && formatDate(getLocalDate(entitlement.expiresAt)),
        }),
      };
  }
}
