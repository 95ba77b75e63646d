import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useTier } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import { Sheet } from '../sheets/Sheet';
import { AssetList, type AssetListProps } from './AssetList';

/** The currency picker. A locked asset opens the Paywall, and is selected after a purchase. */
export function AssetPickerSheet({
  onSelect,
  onClose,
  ...listProps
}: AssetListProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const tier = useTier();
  const openPaywall = useOpenPaywall();
  const { addRecentCode } = useStoreActions('assets');
  const { trackEvent } = useStoreActions('analytics');

  function selectAsset(code: string): void {
    addRecentCode(code);
    trackEvent('currency_selected');
    onClose();
    onSelect(code);
  }

  function requestAsset(code: string): void {
    if (canUseAsset(tier, code)) selectAsset(code);
    else openPaywall({ kind: 'asset', assetCode: code }, () => selectAsset(code));
  }

  return (
    <Sheet size="full" title={t('common.picker.title')} onClose={onClose}>
      <AssetList {...listProps} onSelect={requestAsset} />
    </Sheet>
  );
}
