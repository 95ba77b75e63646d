import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { getUsableCurrency } from '../../../domain/entitlement/tier';
import { useTier } from '../../../providers/selectors';
import { useOpenPaywall } from '../../../providers/useOpenPaywall';

/** Shows while the tier locks the portfolio's own `currencyCode`. */
export function LockedCurrencyNotice({ currencyCode }: { currencyCode: string }): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const fallbackCode = getUsableCurrency(useTier(), currencyCode);
  if (fallbackCode === currencyCode) return null;

  return (
    <Banner
      icon="lock-closed-outline"
      message={t('portfolios.notices.lockedCurrency', { code: currencyCode, fallbackCode })}
      action={{
        title: t('portfolios.notices.unlock'),
        onPress: () => openPaywall({ kind: 'asset', assetCode: currencyCode }),
      }}
    />
  );
}
