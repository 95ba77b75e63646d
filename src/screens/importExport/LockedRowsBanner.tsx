import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useOpenPaywall } from '../../providers/useOpenPaywall';

export function LockedRowsBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  if (count === 0) return null;

  return (
    <Banner
      icon="lock-closed-outline"
      message={t('importExport.preview.locked', { count })}
      action={{
        title: t('importExport.preview.unlock'),
        onPress: () => openPaywall({ kind: 'general' }),
      }}
    />
  );
}
