import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Hero } from '../../components/Hero';
import { IconButton } from '../../components/IconButton';
import { TextLink } from '../../components/TextLink';
import type { PaywallTrigger } from '../../domain/entitlement/paywallTrigger';
import { useTheme } from '../../providers/theme';
import { BenefitList } from './BenefitList';
import { CheckoutFooter } from './CheckoutFooter';
import { Headline } from './Headline';
import { PlanSection } from './PlanSection';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

interface PaywallOfferProps {
  trigger: PaywallTrigger;
  onClose(): void;
}

export function PaywallOffer({ trigger, onClose }: PaywallOfferProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const plansState = usePlans();
  const checkout = useCheckout();

  return (
    <SafeAreaView edges={['bottom']} style={tw`flex-1 bg-background`}>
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
          plansState.status !== 'unsupported' && (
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
      <ScrollView bounces={false}>
        <View style={tw`rounded-b-sheet bg-brand`}>
          <View style={tw`w-full max-w-content gap-3 self-center px-4 pb-4`}>
            <Headline trigger={trigger} />
            <BenefitList iconColor="onBrand" textColor="onBrand" />
          </View>
        </View>
        <View style={tw`w-full max-w-content gap-2 self-center px-4 pt-4`}>
          <PlanSection state={plansState} />
        </View>
      </ScrollView>
      <CheckoutFooter plansState={plansState} checkout={checkout} onClose={onClose} />
    </SafeAreaView>
  );
}
