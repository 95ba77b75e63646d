import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero';
import { IconButton } from '../../components/IconButton';
import { TextLink } from '../../components/TextLink';
import { useTheme } from '../../providers/theme';
import type { Checkout } from './useCheckout';

interface PaywallHeaderProps {
  checkout: Checkout;
  canRestore: boolean;
  onClose(): void;
}

export function PaywallHeader({ checkout, canRestore, onClose }: PaywallHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Hero
      style={tw`rounded-b-none`}
      title={
        <IconButton
          icon="close"
          color="onBrand"
          label={t('common.close')}
          style={tw`-ml-2.5 self-start`}
          onPress={onClose}
        />
      }
      actions={
        canRestore && (
          <TextLink
            role="button"
            color="onBrand"
            title={t('premium.restore')}
            disabled={checkout.activity !== null}
            onPress={checkout.restorePurchase}
          />
        )
      }
    />
  );
}
