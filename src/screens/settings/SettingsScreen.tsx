import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../../components/Hero';
import { ListCard } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';
import { LegalCard } from './LegalCard';
import { PlanCard } from './PlanCard';
import { PreferencesCard } from './PreferencesCard';
import { PrivacyCard } from './PrivacyCard';
import { RefreshRow } from './RefreshRow';
import { WatchRow } from './WatchRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <>
      <Hero title={t('common.tabs.Settings')} />
      <ScrollContent>
        <PlanCard />
        <PreferencesCard />
        <ListCard>
          <RefreshRow />
          <WatchRow />
        </ListCard>
        <PrivacyCard />
        <LegalCard />
        <Text variant="caption" color="textSecondary" style={tw`text-center`}>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </>
  );
}
