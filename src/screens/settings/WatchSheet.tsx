import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { showToast } from '../../components/Toast';
import { Sheet } from '../../components/sheets/Sheet';
import { canUseFeature } from '../../domain/entitlement/tier';
import { useTier } from '../../providers/selectors';
import { useStores } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import { WatchIllustration } from './WatchIllustration';
import { useWatchStatus } from './useWatchStatus';

/** Explains the sync status and offers the next step. */
export function WatchSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { watch } = useStores();
  const openPaywall = useOpenPaywall();
  const status = useWatchStatus();
  const isLocked = !canUseFeature(useTier(), 'watch');

  async function retrySync(): Promise<void> {
    await watch.getState().syncWatch();
    if (watch.getState().hasSyncFailed) showToast(t('watch.retryFailed'), 'error');
  }

  function renderAction(): ReactNode {
    if (status.kind === 'failed') return <Button title={t('common.retry')} onPress={retrySync} />;
    if (!isLocked) return <Button variant="secondary" title={t('common.done')} onPress={onClose} />;
    return (
      <>
        <Banner icon="lock-closed" message={t('watch.premiumRequired')} />
        <Button title={t('watch.unlock')} onPress={() => openPaywall({ kind: 'watch' })} />
      </>
    );
  }

  return (
    <Sheet title={t('watch.title')} onClose={onClose}>
      <EmptyState
        illustration={<WatchIllustration statusKind={status.kind} />}
        title={status.text}
        message={t(`watch.help.${status.kind}`)}
      />
      {renderAction()}
    </Sheet>
  );
}
