import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Names `MAX_AMOUNT` in words, because its sixteen digits are illegible without grouping. */
export function CapNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner isAnnounced message={t('converter.capped')} />;
}
