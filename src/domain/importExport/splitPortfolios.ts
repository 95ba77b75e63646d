import { groupBy } from '../portfolio/groupBy';
import type { Purchase } from '../portfolio/purchase';
import type { PortfolioWithPurchases } from './exportPortfolios';

/** Returns two parts of `portfolios`. Only a single portfolio has its purchases divided. */
export function splitPortfolios(
  portfolios: readonly PortfolioWithPurchases[],
): PortfolioWithPurchases[][] {
  if (portfolios.length > 1) return splitInHalf(portfolios);

  const portfolio = portfolios[0]!;
  return splitPurchases(portfolio.purchases).map((purchases) => [{ ...portfolio, purchases }]);
}

/**
 * Splits by date, so that no sale is in an earlier part than the buys that it needs. The purchases
 * of one asset on one date stay together: an append skips a purchase identical to a stored one.
 */
function splitPurchases(purchases: readonly Purchase[]): Purchase[][] {
  const groups = groupBy(purchases, ({ date, assetCode }) => `${date} ${assetCode}`);
  if (groups.size === 1) return splitInHalf(purchases);
  return splitInHalf([...groups.keys()].sort()).map((keys) =>
    keys.flatMap((key) => groups.get(key)!),
  );
}

function splitInHalf<Item>(items: readonly Item[]): Item[][] {
  const middleIndex = Math.floor(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}
