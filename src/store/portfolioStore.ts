import { createStore, type ExtractState, type StoreApi } from 'zustand';
import {
  deletePortfolio,
  insertPortfolio,
  movePortfolio,
  type PortfolioFields,
  updatePortfolio,
} from '../database/portfolioRepository';
import type { AppDatabase } from '../database/schema';
import type { PurchaseChange } from '../domain/portfolio/applyPurchaseChange';
import type { Oversell } from '../domain/portfolio/findOversell';
import type { Purchase } from '../domain/portfolio/purchase';
import type { Services } from '../services/Services';
import type { AnalyticsStore } from './analyticsStore';
import { type LoadedPortfolio, readPortfolios, writePurchaseChange } from './portfolioTransactions';

export type { LoadedPortfolio };

/** Each write is one transaction. It rejects, changing nothing, if the database fails. */
interface PortfolioState {
  /** In the user's order; null until the first load. An unchanged portfolio keeps its identity. */
  portfolios: LoadedPortfolio[] | null;
  hasLoadFailed: boolean;
  /** Reads the portfolios whose revision changed. A failure sets `hasLoadFailed`. */
  loadPortfolios(): Promise<void>;
  /** Resolves to the new portfolio's id. */
  createPortfolio(fields: PortfolioFields): Promise<string>;
  updatePortfolio(portfolioId: string, changes: Partial<PortfolioFields>): Promise<void>;
  movePortfolio(portfolioId: string, targetIndex: number): Promise<void>;
  deletePortfolio(portfolioId: string): Promise<void>;
  /** Adds `purchase`, or replaces the one with its id. Resolves to the oversell that prevents it. */
  savePurchase(purchase: Purchase): Promise<Oversell<Purchase> | null>;
  /** Resolves to the oversell that prevents the deletion, or null once it is done. */
  deletePurchase(purchase: Purchase): Promise<Oversell<Purchase> | null>;
}

interface PortfolioContext {
  getDatabase(): AppDatabase;
  services: Pick<Services, 'clock' | 'idGenerator'>;
}

interface PortfolioDependencies {
  analytics: { getState(): Pick<ExtractState<AnalyticsStore>, 'trackEvent'> };
}

export type PortfolioStore = StoreApi<PortfolioState>;

export function createPortfolioStore(
  { getDatabase, services }: PortfolioContext,
  { analytics }: PortfolioDependencies,
): PortfolioStore {
  /** Runs `write`, if any, and publishes the resulting portfolios once they are committed. */
  async function commitAndReload(
    write?: (transaction: AppDatabase) => Promise<void>,
  ): Promise<void> {
    const portfolios = await getDatabase()
      .transaction()
      .execute(async (transaction) => {
        await write?.(transaction);
        return readPortfolios(transaction, store.getState().portfolios);
      });
    store.setState({ portfolios, hasLoadFailed: false });
  }

  async function commitPurchaseChange(change: PurchaseChange): Promise<Oversell<Purchase> | null> {
    const { portfolios, oversell } = await getDatabase()
      .transaction()
      .execute(async (transaction) => {
        const currentPortfolios = await readPortfolios(transaction, store.getState().portfolios);
        return writePurchaseChange(transaction, currentPortfolios, change);
      });
    store.setState({ portfolios });
    return oversell;
  }

  const store: PortfolioStore = createStore<PortfolioState>((set) => ({
    portfolios: null,
    hasLoadFailed: false,

    loadPortfolios: () => commitAndReload().catch(() => set({ hasLoadFailed: true })),

    async createPortfolio(fields) {
      const id = services.idGenerator.createUuid();
      const portfolio = { ...fields, id, createdAt: services.clock.getCurrentTime() };
      await commitAndReload((transaction) => insertPortfolio(transaction, portfolio));
      analytics.getState().trackEvent('portfolio_created');
      return id;
    },
    updatePortfolio: (portfolioId, changes) =>
      commitAndReload((transaction) => updatePortfolio(transaction, portfolioId, changes)),
    movePortfolio: (portfolioId, targetIndex) =>
      commitAndReload((transaction) => movePortfolio(transaction, portfolioId, targetIndex)),
    deletePortfolio: (portfolioId) =>
      commitAndReload((transaction) => deletePortfolio(transaction, portfolioId)),

    async savePurchase(purchase) {
      const oversell = await commitPurchaseChange({ kind: 'save', purchase });
      if (!oversell) analytics.getState().trackEvent('purchase_saved');
      return oversell;
    },
    deletePurchase: (purchase) => commitPurchaseChange({ kind: 'delete', purchase }),
  }));
  return store;
}
