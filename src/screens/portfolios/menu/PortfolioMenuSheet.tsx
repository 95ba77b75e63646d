import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { useAppNavigation } from '../../../providers/navigation';
import { useStoreActions } from '../../../providers/stores';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { usePortfolios } from '../usePortfolios';

export type PortfolioSheetName = 'menu' | 'rename' | 'currency' | 'delete';

interface PortfolioMenuSheetProps {
  portfolio: LoadedPortfolio;
  /** Adds the items that move the portfolio, whose effect shows only in the list. */
  canReorder: boolean;
  onOpenSheet(name: PortfolioSheetName): void;
  onClose(): void;
}

export function PortfolioMenuSheet({
  portfolio,
  canReorder,
  onOpenSheet,
  onClose,
}: PortfolioMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { movePortfolio } = useStoreActions('portfolios');
  const portfolios = usePortfolios() ?? [];
  const index = portfolios.findIndex(({ id }) => id === portfolio.id);

  function moveToIndex(targetIndex: number): void {
    movePortfolio(portfolio.id, targetIndex).catch(() =>
      showToast(t('common.saveFailed'), 'error'),
    );
  }

  return (
    <MenuSheet
      title={portfolio.name}
      onClose={onClose}
      items={[
        {
          icon: 'create-outline',
          title: t('portfolios.menu.rename'),
          onPress: () => onOpenSheet('rename'),
        },
        {
          icon: 'cash-outline',
          title: t('portfolios.menu.currency', { code: portfolio.displayCurrency }),
          onPress: () => onOpenSheet('currency'),
        },
        {
          icon: 'document-text-outline',
          title: t('portfolios.importExport'),
          onPress: () => navigation.navigate('ImportExport', { portfolioId: portfolio.id }),
        },
        canReorder &&
          index > 0 && {
            icon: 'arrow-up',
            title: t('portfolios.menu.moveUp'),
            onPress: () => moveToIndex(index - 1),
          },
        canReorder &&
          index < portfolios.length - 1 && {
            icon: 'arrow-down',
            title: t('portfolios.menu.moveDown'),
            onPress: () => moveToIndex(index + 1),
          },
        {
          icon: 'trash-outline',
          title: t('portfolios.menu.delete'),
          isDestructive: true,
          onPress: () => onOpenSheet('delete'),
        },
      ]}
    />
  );
}
