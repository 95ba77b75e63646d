import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../providers/navigation';

export function AddPurchaseButton(params: { portfolioId: string; assetCode?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      title={t('portfolios.addPurchase')}
      onPress={() => navigation.navigate('PurchaseEditor', params)}
    />
  );
}
