import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MAX_AMOUNT } from '../../domain/money/decimal';
import { useFormatter } from '../../providers/formatter';

export function CapNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return <Banner message={t('converter.capped', { amount: formatQuantity(MAX_AMOUNT) })} />;
}
