import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroButton } from '../../components/Hero';
import { showToast } from '../../components/Toast';
import { canUseFeature } from '../../domain/entitlement/tier';
import { useFormatter } from '../../providers/formatter';
import { useTier } from '../../providers/selectors';
import { useStores } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { SpokenAmount } from '../../store/voiceInputStore';
import { VoiceSheet } from './VoiceSheet';

/** Opens the voice sheet, after the Paywall on the Free tier, and enters what is spoken. */
export function VoiceButton(): ReactNode {
  const { t } = useTranslation();
  const { analytics, assets, converter } = useStores();
  const { formatMoney } = useFormatter();
  const isUnlocked = canUseFeature(useTier(), 'voiceInput');
  const openPaywall = useOpenPaywall();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  function enterSpokenAmount({ amount, currencyCode }: SpokenAmount): void {
    const { sourceCode } = converter.getState().converter;
    const isKnownCode = currencyCode !== null && assets.getState().assetsByCode.has(currencyCode);
    const code = isKnownCode ? currencyCode : sourceCode;
    converter.getState().enterAmount(amount, code);
    analytics.getState().trackEvent('voice_succeeded');
    closeSheet();
    showToast(t('voice.entered', { amount: formatMoney(amount, code) }));
  }

  return (
    <>
      <HeroButton
        icon="mic"
        label={t('voice.title')}
        onPress={isUnlocked ? openSheet : () => openPaywall({ kind: 'voiceInput' }, openSheet)}
      />
      {isSheetOpen && <VoiceSheet onAmount={enterSpokenAmount} onClose={closeSheet} />}
    </>
  );
}
