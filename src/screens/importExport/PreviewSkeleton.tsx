import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../providers/theme';
import { FileCard } from './FileCard';
import { ROW_GROUP_NAMES } from './rowGroups';

export function PreviewSkeleton({ fileName }: { fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <ScrollContent aria-busy>
      <FileCard name={fileName} status={t('importExport.preview.parsing')} />
      <View style={tw`flex-row gap-2.5`}>
        {ROW_GROUP_NAMES.map((name) => (
          <Skeleton key={name} style={tw`h-19 flex-1 rounded-card`} />
        ))}
      </View>
      <Skeleton style={tw`h-48 rounded-card`} />
    </ScrollContent>
  );
}
