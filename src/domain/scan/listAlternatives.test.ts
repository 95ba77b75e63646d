import { Decimal } from '../money/decimal';
import { listAlternatives } from './listAlternatives';

const createCandidates = (amounts) => amounts.map((amount) => ({ amount: new Decimal(amount) }));

it('lists each amount other than the selected one once, in order', () => {
  const candidates = createCandidates([30, 20, 30, 10, 20]);

  expect(listAlternatives(candidates, candidates[0])).toEqual(createCandidates([20, 10]));
});

it('lists at most 20 amounts', () => {
  const candidates = createCandidates(Array.from({ length: 50 }, (_, index) => index + 1));

  expect(listAlternatives(candidates, candidates[0])).toHaveLength(20);
});
