import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { getTradeSide } from '../../../domain/portfolio/ledger';
import type { Purchase } from '../../../domain/portfolio/purchase';
import { useFormatter } from '../../../providers/formatter';
import { useFormatUnits } from '../useFormatUnits';

interface DeletePurchaseButtonProps {
  purchase: Purchase;
  onConfirm(purchase: Purchase): Promise<void>;
}

export function DeletePurchaseButton({
  purchase,
  onConfirm,
}: DeletePurchaseButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatUnits = useFormatUnits();
  const [isConfirming, setIsConfirming] = useState(false);
  const side = getTradeSide(purchase);

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        title={t(`portfolios.editor.delete.${side}`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`portfolios.editor.deleteTitle.${side}`)}
          message={t('portfolios.editor.deleteMessage', {
            quantity: formatUnits(purchase.quantity, purchase.assetCode),
            date: formatDate(purchase.date),
          })}
          confirmTitle={t('common.delete')}
          onConfirm={() => onConfirm(purchase)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
