import { createStore, type StoreApi } from 'zustand';
import * as portfolioRepository from '../database/portfolioRepository';
import type { PortfolioFields, StoredPortfolio } from '../database/portfolioRepository';
import * as purchaseRepository from '../database/purchaseRepository';
import type { AppDatabase } from '../database/schema';
import { findOversell, type Oversell } from '../domain/portfolio/findOversell';
import { buildLedgers, type Ledger } from '../domain/portfolio/ledger';
import type { Purchase } from '../domain/portfolio/purchase';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createSerialQueue } from './createSerialQueue';

export interface LoadedPortfolio extends Omit<StoredPortfolio, 'sortOrder'> {
  /** In entry order. */
  purchases: readonly Purchase[];
  /** One per asset, locked or not. */
  ledgers: readonly Ledger[];
}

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

export type PortfolioStore = StoreApi<PortfolioState>;

async function readPortfolio(
  transaction: AppDatabase,
  stored: StoredPortfolio,
): Promise<LoadedPortfolio> {
  const purchases = await purchaseRepository.loadPurchases(transaction, stored.id);
  return { ...stored, purchases, ledgers: buildLedgers(purchases) };
}

export async function createPortfolioStore(
  { database, services }: StoreContext,
  _stores: Pick<Stores, 'analytics'>,
): Promise<PortfolioStore> {
  const runInOrder = createSerialQueue();

  async function readPortfolios(transaction: AppDatabase): Promise<LoadedPortfolio[]> {
    const portfolios: LoadedPortfolio[] = [];
    for (const stored of await portfolioRepository.loadPortfolios(transaction)) {
      const unchanged = store
        .getState()
        .portfolios?.find(({ id, revision }) => id === stored.id && revision === stored.revision);
      portfolios.push(unchanged ?? (await readPortfolio(transaction, stored)));
    }
    return portfolios;
  }

  function commit<Result>(write: (transaction: AppDatabase) => Promise<Result>): Promise<Result> {
    return runInOrder(async () => {
      const { result, portfolios } = await database.transaction().execute(async (transaction) => ({
        result: await write(transaction),
        portfolios: await readPortfolios(transaction),
      }));
      store.setState({ portfolios, hasLoadFailed: false });
      return result;
    });
  }

  const store: PortfolioStore = createStore<PortfolioState>((set, get) => ({
    portfolios: null,
    hasLoadFailed: false,
    loadPortfolios: () => commit(async () => {}).catch(() => set({ hasLoadFailed: true })),
    async createPortfolio(fields) {
      const id = services.idGenerator.createUuid();
      const createdAt = services.clock.getCurrentTime();
      await commit((transaction) =>
        portfolioRepository.insertPortfolio(transaction, { ...fields, id, createdAt }),
      );
      return id;
    },
    updatePortfolio: (portfolioId, changes) =>
      commit((transaction) =>
        portfolioRepository.updatePortfolio(transaction, portfolioId, changes),
      ),
    movePortfolio: (portfolioId, targetIndex) =>
      commit((transaction) => {
        const ids = (get().portfolios ?? []).map(({ id }) => id).filter((id) => id !== portfolioId);
        ids.splice(targetIndex, 0, portfolioId);
        return portfolioRepository.savePortfolioOrder(transaction, ids);
      }),
    deletePortfolio: (portfolioId) =>
      commit((transaction) => portfolioRepository.deletePortfolio(transaction, portfolioId)),
    savePurchase: (purchase) =>
      commit(async (transaction) => {
        const stored = await purchaseRepository.loadPurchases(transaction, purchase.portfolioId);
        const isNew = stored.every(({ id }) => id !== purchase.id);
        const oversell = findOversell(
          isNew
            ? [...stored, purchase]
            : stored.map((item) => (item.id === purchase.id ? purchase : item)),
        );
        if (oversell) return oversell;
        if (isNew) await purchaseRepository.insertPurchases(transaction, [purchase]);
        else await purchaseRepository.updatePurchase(transaction, purchase);
        return null;
      }),
    deletePurchase: ({ id, portfolioId }) =>
      commit(async (transaction) => {
        const stored = await purchaseRepository.loadPurchases(transaction, portfolioId);
        const oversell = findOversell(stored.filter((item) => item.id !== id));
        if (!oversell) await purchaseRepository.deletePurchases(transaction, portfolioId, [id]);
        return oversell;
      }),
  }));
  return store;
}
