import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { AssetPickerSheet } from '../../../components/assetPicker/AssetPickerSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { useStoreActions } from '../../../providers/stores';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { PortfolioMenuSheet, type PortfolioSheetName } from './PortfolioMenuSheet';
import { PortfolioNameForm } from './PortfolioNameForm';

interface PortfolioMenuButtonProps extends Omit<IconButtonProps, 'icon'> {
  portfolio: LoadedPortfolio;
  canReorder?: boolean;
}

/** The button that opens a portfolio's menu, with the sheets that the menu leads to. */
export function PortfolioMenuButton({
  portfolio,
  canReorder = false,
  ...buttonProps
}: PortfolioMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { deletePortfolio, updatePortfolio } = useStoreActions('portfolios');
  const [sheetName, setSheetName] = useState<PortfolioSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const purchaseCount = portfolio.purchases.length;

  async function renamePortfolio(name: string): Promise<void> {
    if (name !== portfolio.name) await updatePortfolio(portfolio.id, { name });
    closeSheet();
  }

  function changeCurrency(code: string): void {
    if (code === portfolio.displayCurrency) return;
    updatePortfolio(portfolio.id, { displayCurrency: code }).then(
      () => showToast(t('portfolios.menu.currencyChanged', { name: portfolio.name, code })),
      () => showToast(t('common.saveFailed'), 'error'),
    );
  }

  async function confirmDeletion(): Promise<void> {
    await deletePortfolio(portfolio.id);
    showToast(t('portfolios.deletion.done'));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        {...buttonProps}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <PortfolioMenuSheet
          portfolio={portfolio}
          canReorder={canReorder}
          onOpenSheet={setSheetName}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'rename' && (
        <Sheet title={t('portfolios.name.renameTitle')} onClose={closeSheet}>
          <PortfolioNameForm
            currentName={portfolio.name}
            submitTitle={t('common.save')}
            onSubmit={renamePortfolio}
          />
        </Sheet>
      )}
      {sheetName === 'currency' && (
        <AssetPickerSheet
          selectedCodes={[portfolio.displayCurrency]}
          onSelect={changeCurrency}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'delete' && (
        <ConfirmSheet
          title={t('portfolios.deletion.title', { name: portfolio.name })}
          message={
            purchaseCount > 0
              ? t('portfolios.deletion.message', { count: purchaseCount })
              : t('portfolios.deletion.emptyMessage')
          }
          confirmTitle={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
