import { BASE_CODE } from '../assets/asset';
import { canUseAsset, FREE_ASSET_CODES, type Tier } from '../entitlement/tier';

/** Returns the first of `preferredCodes` that `tier` allows and that is not `sourceCode`. */
export function selectTargetCode(
  sourceCode: string,
  preferredCodes: readonly string[],
  tier: Tier,
): string {
  const codes = [...preferredCodes, ...FREE_ASSET_CODES];
  return codes.find((code) => code !== sourceCode && canUseAsset(tier, code)) ?? BASE_CODE;
}
