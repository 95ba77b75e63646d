import { getPortfolioNameKey } from '../portfolio/portfolioName';
import type { ParsedFile } from './importTypes';
import { type ImportMode, type ImportPlan, type ImportPlanInput, planImport } from './planImport';

export interface ImportPreview {
  fileName: string;
  file: ParsedFile;
  rowCount: number;
  portfolioCount: number;
  planByMode: Record<ImportMode, ImportPlan>;
}

/** Plans both modes, so that switching between them needs no further work. */
export function createImportPreview(
  fileName: string,
  input: Omit<ImportPlanInput, 'mode'>,
): ImportPreview {
  const { file } = input;
  const append = planImport({ ...input, mode: 'append' });
  // With no stored purchases, as on a new phone, a replace has nothing to delete.
  const replace = input.purchases.length === 0 ? append : planImport({ ...input, mode: 'replace' });
  return {
    fileName,
    file,
    rowCount: file.validRows.length + file.rejectedRows.length,
    portfolioCount: new Set(file.portfolios.map(({ name }) => getPortfolioNameKey(name))).size,
    planByMode: { append, replace },
  };
}
