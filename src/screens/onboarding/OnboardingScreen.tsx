import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Hero } from '../../components/Hero';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';
import { ConsentStep } from './ConsentStep';
import { DisclaimerStep } from './DisclaimerStep';
import { LanguageStep } from './LanguageStep';
import { Tagline } from './Tagline';

const STEP_COUNT = 3;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [stepNumber, setStepNumber] = useState(1);

  return (
    <SafeAreaView edges={['bottom']} style={tw`flex-1`}>
      <Hero
        title={<Logo />}
        actions={
          <View style={tw`rounded-full bg-brandTint px-3 py-1.5`}>
            <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.4}>
              {t('onboarding.step', { number: stepNumber, total: STEP_COUNT })}
            </Text>
          </View>
        }
      >
        {stepNumber === 1 && <Tagline />}
      </Hero>
      {stepNumber === 1 && <LanguageStep onComplete={() => setStepNumber(2)} />}
      {stepNumber === 2 && <ConsentStep onComplete={() => setStepNumber(3)} />}
      {stepNumber === 3 && <DisclaimerStep />}
    </SafeAreaView>
  );
}
