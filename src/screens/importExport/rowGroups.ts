import { canUseAsset, type Tier } from '../../domain/entitlement/tier';
import type { ImportRow, RejectedRow } from '../../domain/importExport/importTypes';
import type { ImportPlan } from '../../domain/importExport/planImport';

export const ROW_GROUP_NAMES = ['ready', 'alreadySaved', 'rejected'] as const;

export type RowGroupName = (typeof ROW_GROUP_NAMES)[number];
export type PreviewRow = ImportRow | RejectedRow;

export interface RowGroup {
  /** Omits the rows of locked assets. */
  visibleRows: readonly PreviewRow[];
  /** Includes the rows of locked assets. */
  rowCount: number;
}

export function getRowGroups(plan: ImportPlan, tier: Tier): Record<RowGroupName, RowGroup> {
  const { readyRows, lockedRows, alreadySavedRows, rejectedRows } = plan;
  return {
    ready: { visibleRows: readyRows, rowCount: readyRows.length + lockedRows.length },
    alreadySaved: {
      visibleRows: alreadySavedRows.filter((row) => canUseAsset(tier, row.assetCode)),
      rowCount: alreadySavedRows.length,
    },
    rejected: { visibleRows: rejectedRows, rowCount: rejectedRows.length },
  };
}
