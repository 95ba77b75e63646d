import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { MAX_EXPRESSION_LENGTH } from '../../domain/expression/evaluateExpression';
import { parsePastedAmount } from '../../domain/money/parseAmount';
import { useFormatter } from '../../providers/formatter';
import { useServices } from '../../providers/services';
import { useStoreActions } from '../../providers/stores';
import type { ConverterRow } from './useConversion';

interface RowClipboard {
  copyAmount(): Promise<void>;
  pasteAmount(): Promise<void>;
}

export function useRowClipboard({ code, amountText }: ConverterRow): RowClipboard {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { numberFormat } = useFormatter();
  const { enterAmount } = useStoreActions('converter');

  return {
    async copyAmount() {
      await clipboard.writeText(amountText);
      showToast(t('converter.row.copied', { amount: amountText }));
    },

    async pasteAmount() {
      const amount = parsePastedAmount(await clipboard.readText(), numberFormat);
      if (amount === null) {
        showToast(t('converter.row.pasteFailed'), 'error');
      } else if (amount.toFixed().length > MAX_EXPRESSION_LENGTH) {
        showToast(t('converter.tooLong', { limit: MAX_EXPRESSION_LENGTH }), 'error');
      } else {
        enterAmount(amount, code);
      }
    },
  };
}
