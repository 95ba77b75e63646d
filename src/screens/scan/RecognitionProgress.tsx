import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTheme } from '../../providers/theme';

/** A skeleton in the shape of the result. */
export function RecognitionProgress(): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  useAnnouncement(t('scan.recognizing'));
  return (
    <>
      <View style={tw`flex-row gap-2.5`}>
        <Skeleton style={tw`h-14 w-33 rounded-field`} />
        <Skeleton style={tw`h-14 flex-1 rounded-field`} />
      </View>
      <Skeleton style={tw`mt-2 h-5 w-20`} />
      <Skeleton style={tw`h-11 w-48`} />
      <View style={tw`min-h-control flex-row items-center justify-center gap-2.5`}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text role="status" variant="bodyMedium" color="textSecondary" style={tw`shrink`}>
          {t('scan.recognizing')}
        </Text>
      </View>
    </>
  );
}
