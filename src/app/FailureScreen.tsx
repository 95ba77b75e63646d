import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SafeArea } from '../components/SafeArea';
import { ScrollContent } from '../components/ScrollContent';
import { useTheme } from '../providers/theme';

interface FailureScreenProps {
  cause: 'launch' | 'render';
  onRetry(): void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <SafeArea edges={['top', 'bottom']} style={tw`flex-1 bg-background`}>
      <ScrollContent>
        <EmptyState
          illustration="construct"
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
        >
          <Button title={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </SafeArea>
  );
}
