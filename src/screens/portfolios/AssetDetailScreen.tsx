import type { ReactNode } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useFormatter } from '../../providers/formatter';
import type { StackScreenProps } from '../../providers/navigation';
import { useTier } from '../../providers/selectors';
import { AddPurchaseButton } from './AddPurchaseButton';
import { AssetDetail } from './asset/AssetDetail';
import { LockedAsset } from './asset/LockedAsset';
import { useRoutePortfolio } from './usePortfolios';

export function AssetDetailScreen({ route }: StackScreenProps<'AssetDetail'>): ReactNode {
  const { portfolioId, assetCode } = route.params;
  const { formatAssetName } = useFormatter();
  const portfolio = useRoutePortfolio(portfolioId);
  const isLocked = !canUseAsset(useTier(), assetCode);
  if (!portfolio) return null;

  return (
    <StackScreen
      title={formatAssetName(assetCode)}
      footer={!isLocked && <AddPurchaseButton portfolioId={portfolioId} assetCode={assetCode} />}
    >
      {isLocked ? (
        <LockedAsset assetCode={assetCode} />
      ) : (
        <AssetDetail portfolio={portfolio} assetCode={assetCode} />
      )}
    </StackScreen>
  );
}
