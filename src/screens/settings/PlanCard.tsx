import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Sheet } from '../../components/sheets/Sheet';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import { useOpenUrl } from '../../providers/useOpenUrl';
import { BenefitList } from '../paywall/BenefitList';
import { usePlanText } from './usePlanText';

const MANAGE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openUrl = useOpenUrl();
  const tier = useTier();
  const openPaywall = useOpenPaywall();
  const { title, description } = usePlanText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        style={tw`flex-row items-center gap-3 rounded-card bg-darkCard p-4`}
        onPress={() =>
          tier === 'premium' ? setIsSheetOpen(true) : openPaywall({ kind: 'general' })
        }
      >
        <Icon name="diamond" size={26} color="brand" />
        <View style={tw`flex-1`}>
          <Text variant="bodyStrong" color="onDark">
            {title}
          </Text>
          <Text variant="detail" color="onDarkSecondary">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onDark" />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary">{description}</Text>
          <Card>
            <BenefitList iconColor="accent" textColor="text" />
          </Card>
          <Button
            variant="secondary"
            title={t('premium.manage')}
            onPress={() => openUrl(MANAGE_SUBSCRIPTIONS_URL)}
          />
        </Sheet>
      )}
    </>
  );
}
