import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { Checkout, CheckoutNotice } from './useCheckout';
import type { PlansState } from './usePlans';

const ERROR_NOTICES: CheckoutNotice[] = ['purchaseFailed', 'restoreFailed', 'rejected'];

interface CheckoutFooterProps {
  plansState: PlansState;
  checkout: Checkout;
  onClose(): void;
}

export function CheckoutFooter(props: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const { notice } = props.checkout;
  return (
    <ScreenFooter>
      {notice && (
        <Banner
          isAnnounced
          tone={ERROR_NOTICES.includes(notice) ? 'error' : 'notice'}
          message={t(`premium.notices.${notice}`)}
        />
      )}
      <CheckoutButton {...props} />
    </ScreenFooter>
  );
}

function CheckoutButton({ plansState, checkout, onClose }: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();

  if (checkout.activity)
    return <Button isBusy title={t(`premium.activities.${checkout.activity}`)} />;
  // The user has paid, so buying again is not offered.
  if (checkout.notice === 'unverified')
    return <Button title={t('common.retry')} onPress={checkout.retryVerification} />;

  switch (plansState.status) {
    case 'loading':
      return <Button isBusy title={t('premium.activities.loading')} />;
    case 'failed':
      return <Button title={t('common.retry')} onPress={plansState.reloadPlans} />;
    case 'unsupported':
      return (
        <Button variant="secondary" title={t('premium.unsupported.close')} onPress={onClose} />
      );
    case 'ready': {
      const plan = plansState.selectedPlan;
      return (
        <Button
          title={t(`premium.subscribe.${plan.period}`, { price: plan.displayPrice })}
          onPress={() => checkout.purchasePlan(plan)}
        />
      );
    }
  }
}
