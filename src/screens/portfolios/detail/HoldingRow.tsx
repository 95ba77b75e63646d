import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetIcon } from '../../../components/AssetIcon';
import { PremiumBadge } from '../../../components/Badge';
import type { Holding } from '../../../domain/portfolio/calculateHoldings';
import { isHeld, type Ledger } from '../../../domain/portfolio/ledger';
import { useFormatter } from '../../../providers/formatter';
import { useOpenPaywall } from '../../../providers/useOpenPaywall';
import { ChangeFigure } from '../ChangeFigure';
import { LastCloseNote } from '../LastCloseNote';
import { MoneyText } from '../MoneyText';
import { RecordRow } from '../RecordRow';
import { useFormatUnits } from '../useFormatUnits';
import type { Valuation } from '../useValuation';

interface HoldingRowProps {
  holding: Holding;
  valuation: Valuation;
  onPress(): void;
}

/** Shows the unrealized profit, or the realized one for an asset that is sold in full. */
export function HoldingRow({ holding, valuation, onPress }: HoldingRowProps): ReactNode {
  const { assetCode, avgPrice, quantity, value } = holding;
  const { currencyCode } = valuation.context;
  const { t } = useTranslation();
  const { formatAssetName, formatUnitPrice } = useFormatter();
  const formatUnits = useFormatUnits();
  const units = formatUnits(quantity, assetCode);
  const profit = isHeld(holding) ? holding.pnl : holding.realizedPnl;

  return (
    <RecordRow
      icon={<AssetIcon code={assetCode} />}
      title={formatAssetName(assetCode)}
      amount={
        <MoneyText variant="bodyStrong" align="right" value={value} currencyCode={currencyCode} />
      }
      subtitle={
        avgPrice
          ? t('portfolios.detail.quantityAtPrice', {
              quantity: units,
              price: formatUnitPrice(avgPrice, currencyCode),
            })
          : units
      }
      subtitleFigure={
        <ChangeFigure
          change={profit && { amount: profit, percentage: null }}
          valuation={valuation}
        />
      }
      onPress={onPress}
    >
      <LastCloseNote holding={holding} />
    </RecordRow>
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
