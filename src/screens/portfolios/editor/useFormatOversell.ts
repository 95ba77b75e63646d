import { useTranslation } from 'react-i18next';
import type { Oversell } from '../../../domain/portfolio/findOversell';
import type { Purchase } from '../../../domain/portfolio/purchase';
import { useFormatter } from '../../../providers/formatter';
import { useFormatUnits } from '../useFormatUnits';

/** Returns a function that explains why a change to the purchase `purchaseId` was rejected. */
export function useFormatOversell(): (oversell: Oversell<Purchase>, purchaseId: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatUnits = useFormatUnits();

  return ({ record: sale, heldQuantity }, purchaseId) => {
    const code = sale.assetCode;
    const date = formatDate(sale.date);
    const held = formatUnits(heldQuantity, code);
    if (sale.id !== purchaseId) {
      const sold = formatUnits(sale.quantity, code);
      return t('portfolios.editor.oversell.other', { held, sold, date });
    }
    return heldQuantity.isZero()
      ? t('portfolios.editor.oversell.none', { code, date })
      : t('portfolios.editor.oversell.own', { held, date });
  };
}
