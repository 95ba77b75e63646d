import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { PaywallTrigger } from '../../domain/entitlement/paywallTrigger';
import { capitalizeText } from '../../domain/text/capitalizeText';
import { useAssetLookup, useSetting } from '../../providers/selectors';

interface HeadlineProps {
  trigger: PaywallTrigger;
  variant: 'heading' | 'title';
}

/** Names what the user tapped. */
export function Headline({ trigger, variant }: HeadlineProps): ReactNode {
  const { t } = useTranslation();
  const getAsset = useAssetLookup();
  const language = useSetting('language');

  function getHeadline(): string {
    if (trigger.kind !== 'asset') return t(`premium.headlines.${trigger.kind}`);
    const { kind, names } = getAsset(trigger.assetCode);
    return capitalizeText(t(`premium.headlines.${kind}`, { name: names[language] }));
  }

  return (
    <Text role="heading" variant={variant} color="onBrand" maxFontSizeMultiplier={1.4}>
      {getHeadline()}
    </Text>
  );
}
