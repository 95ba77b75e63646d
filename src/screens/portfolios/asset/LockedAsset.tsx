import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenPaywall } from '../../../providers/useOpenPaywall';

/** Replaces an asset's screen if Premium lapses while it is open. */
export function LockedAsset({ assetCode }: { assetCode: string }): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <ScrollContent>
      <EmptyState
        illustration="lock-closed"
        title={t('portfolios.asset.locked.title', { code: assetCode })}
        message={t('portfolios.asset.locked.message')}
      >
        <Button
          title={t('portfolios.asset.locked.unlock')}
          onPress={() => openPaywall({ kind: 'asset', assetCode })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
