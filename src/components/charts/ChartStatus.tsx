import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

const ICON_BY_STATUS = {
  ready: 'analytics-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
} as const;

interface ChartPlaceholderProps {
  status: keyof typeof ICON_BY_STATUS;
  minHeight: number;
  onRetry(): void;
}

export function ChartPlaceholder({ status, minHeight, onRetry }: ChartPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center gap-1 rounded-card border border-dashed border-border px-6 py-3`,
        { minHeight },
      ]}
    >
      <Icon name={ICON_BY_STATUS[status]} size={28} color="accent" />
      <Text variant="bodyStrong" style={tw`text-center`}>
        {t(`charts.empty.${status}.title`)}
      </Text>
      <Text variant="detail" color="textSecondary" style={tw`text-center`}>
        {t(`charts.empty.${status}.message`)}
      </Text>
      {status === 'failed' && (
        <TextLink role="button" title={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

interface IncompleteChartNoteProps {
  status: 'offline' | 'failed';
  onRetry(): void;
}

export function IncompleteChartNote({ status, onRetry }: IncompleteChartNoteProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon name={ICON_BY_STATUS[status]} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={tw`flex-1`}>
        {t(`charts.incomplete.${status}`)}
      </Text>
      {status === 'failed' && (
        <TextLink role="button" title={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}
