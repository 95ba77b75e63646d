import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeFigure } from './ChangeFigure';

export function DailyChangeFigure(props: ComponentProps<typeof ChangeFigure>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChangeFigure
      suffix={t('portfolios.today')}
      unavailableText={t('portfolios.todayUnavailable')}
      {...props}
    />
  );
}
