import { useMemo } from 'react';
import type { AssetKind } from '../../domain/assets/asset';
import { createAssetSearch } from '../../domain/assets/searchAssets';
import { canUseAsset } from '../../domain/entitlement/tier';
import { useSetting, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

export type KindFilter = AssetKind | 'all';

type Section = 'recent' | 'other' | 'locked';
export type AssetListItem = { type: 'header'; key: Section } | { type: 'asset'; key: string };

function createAssetItems(codes: string[]): AssetListItem[] {
  return codes.map((code) => ({ type: 'asset', key: code }));
}

function createSection(section: Section, codes: string[]): AssetListItem[] {
  return codes.length === 0 ? [] : [{ type: 'header', key: section }, ...createAssetItems(codes)];
}

/** Returns the matches of `query` by relevance, or without one: recent, other, then locked. */
export function useAssetListItems(
  query: string,
  kind: KindFilter,
  includesDelisted: boolean,
): AssetListItem[] {
  const tier = useTier();
  const language = useSetting('language');
  const assetsByCode = useStoreState('assets', (state) => state.assetsByCode);
  const recentCodes = useStoreState('assets', (state) => state.recentCodes);
  const searchAssets = useMemo(
    () => createAssetSearch([...assetsByCode.values()], language),
    [assetsByCode, language],
  );

  const codes = searchAssets(query)
    .filter((asset) => kind === 'all' || asset.kind === kind)
    .filter((asset) => includesDelisted || !asset.isDelisted)
    .map((asset) => asset.code);
  if (query.trim() !== '') return createAssetItems(codes);

  const unlockedCodes = codes.filter((code) => canUseAsset(tier, code));
  const lockedCodes = codes.filter((code) => !canUseAsset(tier, code));
  const usableRecentCodes = recentCodes.filter((code) => unlockedCodes.includes(code));
  const otherCodes = unlockedCodes.filter((code) => !recentCodes.includes(code));
  return [
    ...createSection('recent', usableRecentCodes),
    ...(usableRecentCodes.length > 0
      ? createSection('other', otherCodes)
      : createAssetItems(otherCodes)),
    ...createSection('locked', lockedCodes),
  ];
}
