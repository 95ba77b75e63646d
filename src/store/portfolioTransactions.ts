import { loadPortfolios, type StoredPortfolio } from '../database/portfolioRepository';
import { deletePurchases, loadPurchases, upsertPurchase } from '../database/purchaseRepository';
import type { AppDatabase } from '../database/schema';
import {
  applyPurchaseChange,
  type PortfolioRecords,
  type PurchaseChange,
} from '../domain/portfolio/applyPurchaseChange';
import type { Oversell } from '../domain/portfolio/findOversell';
import { buildLedgers } from '../domain/portfolio/ledger';
import type { Purchase } from '../domain/portfolio/purchase';

export type LoadedPortfolio = Omit<StoredPortfolio, 'sortOrder'> & PortfolioRecords;

/** Returns the stored portfolios, reusing each of `cachedPortfolios` whose revision is current. */
export async function readPortfolios(
  transaction: AppDatabase,
  cachedPortfolios: readonly LoadedPortfolio[] | null,
): Promise<LoadedPortfolio[]> {
  const cachedById = new Map(cachedPortfolios?.map((portfolio) => [portfolio.id, portfolio]));
  const portfolios: LoadedPortfolio[] = [];
  for (const stored of await loadPortfolios(transaction)) {
    const cached = cachedById.get(stored.id);
    if (cached?.revision === stored.revision) {
      portfolios.push(cached);
    } else {
      const purchases = await loadPurchases(transaction, stored.id);
      portfolios.push({ ...stored, purchases, ledgers: buildLedgers(purchases) });
    }
  }
  return portfolios;
}

/**
 * Writes `change` unless it causes an oversell. It applies the same change to the current
 * `portfolios`, so that saving one purchase does not read all the others again.
 */
export async function writePurchaseChange(
  transaction: AppDatabase,
  portfolios: LoadedPortfolio[],
  change: PurchaseChange,
): Promise<{ portfolios: LoadedPortfolio[]; oversell: Oversell<Purchase> | null }> {
  const { id, portfolioId } = change.purchase;
  const portfolio = portfolios.find((item) => item.id === portfolioId);
  if (!portfolio) throw new Error(`portfolio does not exist: portfolioId=${portfolioId}`);

  const result = applyPurchaseChange(portfolio, change);
  if ('oversell' in result) return { portfolios, oversell: result.oversell };

  if (change.kind === 'save') await upsertPurchase(transaction, change.purchase);
  else await deletePurchases(transaction, portfolioId, [id]);
  const changedPortfolio = { ...portfolio, ...result, revision: portfolio.revision + 1 };
  return {
    portfolios: portfolios.map((item) => (item === portfolio ? changedPortfolio : item)),
    oversell: null,
  };
}
