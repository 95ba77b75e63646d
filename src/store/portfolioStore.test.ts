import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { createPortfolioSql } from '../../test/portfolioSql';
import { createPurchase } from '../domain/portfolio/__fixtures__/factories';

it('keeps a saved purchase after a restart', async () => {
  const services = await createTestServices({
    setupSql: createPortfolioSql([{ purchases: [{}] }]),
  });
  const { portfolios } = await createTestStores(services);
  const portfolioId = await portfolios
    .getState()
    .createPortfolio({ name: 'Trip', displayCurrency: 'USD' });
  const purchase = { ...createPurchase({ quantity: '0.10' }), portfolioId, note: '{"a": 1}' };
  await portfolios.getState().savePurchase(purchase);

  const restarted = await createTestStores(services);
  await restarted.portfolios.getState().loadPortfolios();

  expect(restarted.portfolios.getState().portfolios[1]).toMatchObject({
    revision: 1,
    sortOrder: 1,
    purchases: [purchase],
  });
});
