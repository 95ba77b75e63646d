import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/sheets/Sheet';
import { useDisplayCurrency } from '../../../providers/selectors';
import { useStoreActions } from '../../../providers/stores';
import { PortfolioNameForm } from './PortfolioNameForm';

interface NewPortfolioSheetProps {
  onCreate(portfolioId: string): void;
  onClose(): void;
}

export function NewPortfolioSheet({ onCreate, onClose }: NewPortfolioSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createPortfolio } = useStoreActions('portfolios');
  const displayCurrency = useDisplayCurrency();

  async function submitName(name: string): Promise<void> {
    const portfolioId = await createPortfolio({ name, displayCurrency });
    onClose();
    onCreate(portfolioId);
  }

  return (
    <Sheet title={t('portfolios.newPortfolio')} onClose={onClose}>
      <PortfolioNameForm submitTitle={t('portfolios.name.create')} onSubmit={submitName} />
    </Sheet>
  );
}
