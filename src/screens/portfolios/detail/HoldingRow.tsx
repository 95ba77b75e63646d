import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/AssetIcon';
import { PremiumBadge } from '../../../components/Badge';
import { createAmountChange } from '../../../domain/history/change';
import type { Ledger } from '../../../domain/portfolio/ledger';
import { useFormatter } from '../../../providers/formatter';
import { useOpenPaywall } from '../../../providers/useOpenPaywall';
import { ChangeFigure } from '../ChangeFigure';
import { LastCloseNote } from '../LastCloseNote';
import { RecordRow } from '../RecordRow';
import { useFormatUnits } from '../useFormatUnits';
import type { Valuation } from '../useValuation';
import type { PartialHolding } from './useHoldingListItems';

interface HoldingRowProps {
  holding: PartialHolding;
  valuation: Valuation;
  onPress(): void;
}

export function HoldingRow({ holding, valuation, onPress }: HoldingRowProps): ReactNode {
  const { assetCode, avgPrice, pnl, quantity, value } = holding;
  const { currencyCode } = valuation.context;
  const { t } = useTranslation();
  const { formatAssetName, formatUnitPrice } = useFormatter();
  const formatUnits = useFormatUnits();
  const units = formatUnits(quantity, assetCode);

  return (
    <RecordRow
      icon={<AssetIcon code={assetCode} />}
      title={formatAssetName(assetCode)}
      amount={{ value, currencyCode }}
      subtitle={
        avgPrice
          ? t('portfolios.detail.quantityAtPrice', {
              quantity: units,
              price: formatUnitPrice(avgPrice, currencyCode),
            })
          : units
      }
      subtitleFigure={<ChangeFigure change={createAmountChange(pnl)} valuation={valuation} />}
      onPress={onPress}
    >
      {holding.lastCloseDate && <LastCloseNote date={holding.lastCloseDate} />}
    </RecordRow>
  );
}

/** An asset that is sold in full, with the date of its last sale and its realized profit. */
export function SoldHoldingRow({ holding, valuation, onPress }: HoldingRowProps): ReactNode {
  const { assetCode, entries, realizedPnl } = holding;
  const { t } = useTranslation();
  const { formatAssetName, formatDate } = useFormatter();
  return (
    <RecordRow
      icon={<AssetIcon code={assetCode} />}
      title={formatAssetName(assetCode)}
      subtitle={t('portfolios.asset.sell', { date: formatDate(entries[entries.length - 1]!.date) })}
      subtitleFigure={
        <ChangeFigure change={createAmountChange(realizedPnl)} valuation={valuation} />
      }
      onPress={onPress}
    />
  );
}

interface LockedHoldingRowProps {
  ledger: Ledger;
  onUnlock(): void;
}

export function LockedHoldingRow({ ledger, onUnlock }: LockedHoldingRowProps): ReactNode {
  const { assetCode, quantity } = ledger;
  const { formatAssetName } = useFormatter();
  const formatUnits = useFormatUnits();
  const openPaywall = useOpenPaywall();
  return (
    <RecordRow
      icon={<AssetIcon code={assetCode} />}
      title={formatAssetName(assetCode)}
      subtitle={formatUnits(quantity, assetCode)}
      accessory={<PremiumBadge />}
      onPress={() => openPaywall({ kind: 'asset', assetCode }, onUnlock)}
    />
  );
}
