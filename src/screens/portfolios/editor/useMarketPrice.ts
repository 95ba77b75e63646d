import { useTranslation } from 'react-i18next';
import { formatFieldText } from '../../../domain/money/fieldText';
import {
  findMarketPrice,
  getCodesNeedingClose,
  type PriceQuery,
} from '../../../domain/portfolio/findMarketPrice';
import { useFormatter } from '../../../providers/formatter';
import { useRatesPerUsd } from '../../../providers/selectors';
import { useCurrentDate } from '../../../providers/useCurrentDate';
import { useValuation } from '../useValuation';

export interface MarketPriceText {
  /** Empty while there is no price. */
  fieldText: string;
  /** Gives the price and its date, or the reason why there is none. */
  hint: string;
}

export function useMarketPrice(query: PriceQuery): MarketPriceText {
  const { t } = useTranslation();
  const { formatDate, formatUnitPrice, numberFormat } = useFormatter();
  const currentDate = useCurrentDate();
  const ratesPerUsd = useRatesPerUsd();
  const assetCodes = getCodesNeedingClose(query, { currentDate, ratesPerUsd });
  const { context, status } = useValuation(query.priceCurrency, {
    dates: assetCodes.map((assetCode) => ({ assetCode, dates: [query.date] })),
  });

  const marketPrice = findMarketPrice(query, context);
  if (!marketPrice) return { fieldText: '', hint: t(`portfolios.editor.marketPrice.${status}`) };

  const { unitPrice, closeDate } = marketPrice;
  const price = formatUnitPrice(unitPrice, query.priceCurrency);
  return {
    fieldText: formatFieldText(unitPrice, numberFormat),
    hint: closeDate
      ? t('portfolios.editor.marketPrice.close', { date: formatDate(closeDate), price })
      : t('portfolios.editor.marketPrice.current', { price }),
  };
}
