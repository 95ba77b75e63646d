import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RadioGroup } from '../../components/RadioGroup';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { LANGUAGE_OPTIONS } from '../../locales/languages';
import { useSetting } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';

export function LanguageStep({ onComplete }: { onComplete(): void }): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions('settings');
  const currentLanguage = useSetting('language');
  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('onboarding.language.title')}
        </Text>
        <RadioGroup
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={currentLanguage}
          onChange={(language) => updateSettings({ language })}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button title={t('common.continue')} onPress={onComplete} />
      </ScreenFooter>
    </>
  );
}
