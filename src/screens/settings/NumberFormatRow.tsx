import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumBadge } from '../../components/Badge';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { canUseFeature } from '../../domain/entitlement/tier';
import { useSetting, useTier } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';

export function NumberFormatRow(): ReactNode {
  const { t } = useTranslation();
  const tier = useTier();
  const openPaywall = useOpenPaywall();
  const { updateSettings } = useStoreActions('settings');
  const isOn = useSetting('localeFormatting');
  const rowProps = { icon: 'calculator-outline', title: t('settings.numberFormat') } as const;
  const setIsOn = (localeFormatting: boolean): void => updateSettings({ localeFormatting });

  if (canUseFeature(tier, 'localeFormatting'))
    return <SwitchRow {...rowProps} isOn={isOn} onChange={setIsOn} />;
  return (
    <ListRow
      {...rowProps}
      accessory={<PremiumBadge />}
      onPress={() => openPaywall({ kind: 'localeFormatting' }, () => setIsOn(true))}
    />
  );
}
