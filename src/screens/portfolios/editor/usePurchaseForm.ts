import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Purchase } from '../../../domain/portfolio/purchase';
import {
  createNewPurchaseForm,
  formatPurchaseForm,
  type PurchaseFormValues,
} from '../../../domain/portfolio/purchaseForm';
import {
  createPurchaseSchema,
  type PurchaseFormOutput,
} from '../../../domain/portfolio/purchaseSchema';
import { useFormatter } from '../../../providers/formatter';
import { useTier } from '../../../providers/selectors';
import { useCurrentDate } from '../../../providers/useCurrentDate';
import type { LoadedPortfolio } from '../../../store/portfolioStore';

export interface PurchaseEditorProps {
  portfolio: LoadedPortfolio;
  /** Absent for a new purchase. */
  editedPurchase?: Purchase;
  /** Preselects the asset of a new purchase. */
  assetCode?: string;
}

export type PurchaseForm = UseFormReturn<PurchaseFormValues, unknown, PurchaseFormOutput>;

export function usePurchaseForm({
  portfolio,
  editedPurchase,
  assetCode,
}: PurchaseEditorProps): PurchaseForm {
  const { numberFormat } = useFormatter();
  const currentDate = useCurrentDate();
  const tier = useTier();
  const [defaultValues] = useState(() =>
    editedPurchase
      ? formatPurchaseForm(editedPurchase, numberFormat)
      : createNewPurchaseForm(portfolio, { assetCode, currentDate, tier }),
  );
  const schema = useMemo(() => createPurchaseSchema(currentDate), [currentDate]);
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
