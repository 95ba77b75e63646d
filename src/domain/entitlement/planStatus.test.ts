import { addDays } from 'date-fns/addDays';
import { CURRENT_TIME } from '../../../test/factories';
import { getPlanStatus } from './planStatus';

/** Both offsets are days from `CURRENT_TIME`. */
function createEntitlement(verificationOffset, expiryOffset, premium = true) {
  return {
    premium,
    verifiedAt: addDays(CURRENT_TIME, verificationOffset),
    expiresAt: addDays(CURRENT_TIME, expiryOffset),
  };
}

it.each([
  ['free', 'without a purchase', null],
  ['active', 'within the paid period', createEntitlement(-1, 1)],
  ['active', 'if only the device clock is past the expiry', createEntitlement(0, -1)],
  ['renewing', 'if the paid period ended after the verification', createEntitlement(-2, -1)],
  ['unverified', '8 days after the verification', createEntitlement(-8, 30)],
  ['ended', 'after an expired reply', createEntitlement(0, -1, false)],
])('is %s %s', (expectedStatus, _condition, entitlement) => {
  expect(getPlanStatus({ entitlement, pendingReceipt: null }, CURRENT_TIME)).toBe(expectedStatus);
});

it('is unverified while the receipt of a first purchase is pending', () => {
  expect(getPlanStatus({ entitlement: null, pendingReceipt: 'receipt' }, CURRENT_TIME)).toBe(
    'unverified',
  );
});
