import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '../../components/Hero';
import { Logo } from '../../components/Logo';
import { SafeArea } from '../../components/SafeArea';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTheme } from '../../providers/theme';
import { ConsentStep } from './ConsentStep';
import { DisclaimerStep } from './DisclaimerStep';
import { LanguageStep } from './LanguageStep';
import { PreviousStepButton } from './PreviousStepButton';
import { Tagline } from './Tagline';

const STEP_NAMES = ['language', 'consent', 'disclaimer'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [stepIndex, setStepIndex] = useState(0);
  const stepName = STEP_NAMES[stepIndex] ?? 'language';
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  useAnnouncement(t(`onboarding.${stepName}.title`));

  return (
    <SafeArea edges={['bottom']} style={tw`flex-1`}>
      <Hero
        title={
          <View style={tw`flex-row items-center`}>
            {stepIndex > 0 && <PreviousStepButton onPress={() => setStepIndex(stepIndex - 1)} />}
            <Logo />
          </View>
        }
        actions={
          <View style={tw`rounded-full bg-brandTint px-3 py-1.5`}>
            <Text variant="label" color="onBrand" maxFontSizeMultiplier={1.4}>
              {t('onboarding.step', { number: stepIndex + 1, total: STEP_NAMES.length })}
            </Text>
          </View>
        }
      >
        {stepName === 'language' && <Tagline />}
      </Hero>
      {stepName === 'language' && <LanguageStep onComplete={showNextStep} />}
      {stepName === 'consent' && <ConsentStep onComplete={showNextStep} />}
      {stepName === 'disclaimer' && <DisclaimerStep />}
    </SafeArea>
  );
}
