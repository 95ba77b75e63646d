import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { SafeArea } from '../../components/SafeArea';
import { Text } from '../../components/Text';
import type { PaywallTrigger } from '../../domain/entitlement/paywallTrigger';
import { useTheme } from '../../providers/theme';
import { BenefitList } from './BenefitList';
import { Headline } from './Headline';

/** The window height, at the default text size, that fits the benefit list above every plan. */
const BENEFIT_LIST_MIN_WINDOW_HEIGHT = 800;

interface OfferLayoutProps {
  trigger: PaywallTrigger;
  header: ReactNode;
  plans: ReactNode;
  footer: ReactNode;
}

/** The benefits above the plans. They shrink to one sentence where a list would hide the plans. */
export function NarrowOfferLayout({ trigger, header, plans, footer }: OfferLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < BENEFIT_LIST_MIN_WINDOW_HEIGHT;

  return (
    <SafeArea edges={['bottom']} style={tw`flex-1 bg-background`}>
      {header}
      <ScrollView bounces={false} contentContainerStyle={tw`grow`}>
        {isCompact ? (
          <View style={tw`gap-1 rounded-b-sheet bg-brand px-4 pb-3`}>
            <Headline trigger={trigger} variant="title" />
            <Text variant="detail" color="onBrand" maxFontSizeMultiplier={1.4}>
              {t('premium.benefitSummary')}
            </Text>
          </View>
        ) : (
          <View style={tw`gap-3 rounded-b-sheet bg-brand px-4 pb-4`}>
            <Headline trigger={trigger} variant="heading" />
            <BenefitList iconColor="onBrand" textColor="onBrand" />
          </View>
        )}
        <View style={tw`w-full max-w-content grow gap-2 self-center px-4 pt-3`}>{plans}</View>
      </ScrollView>
      {footer}
    </SafeArea>
  );
}

/** The benefits beside a card that holds the plans and the button. */
export function WideOfferLayout({ trigger, header, plans, footer }: OfferLayoutProps): ReactNode {
  const { tw } = useTheme();
  return (
    <SafeArea edges={['bottom']} style={tw`flex-1 bg-brand`}>
      {header}
      <ScrollView contentContainerStyle={tw`grow justify-center px-6 pb-16`}>
        <View style={tw`w-full max-w-220 flex-row items-center gap-6 self-center`}>
          <View style={tw`flex-4 gap-5`}>
            <Logo />
            <Headline trigger={trigger} variant="heading" />
            <BenefitList iconColor="onBrand" textColor="onBrand" />
          </View>
          <View style={tw`flex-5 rounded-sheet bg-background pb-1`}>
            <View style={tw`gap-2 px-4 pt-4`}>{plans}</View>
            {footer}
          </View>
        </View>
      </ScrollView>
    </SafeArea>
  );
}
