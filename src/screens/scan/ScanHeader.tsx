import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeArea } from '../../components/SafeArea';
import { Text } from '../../components/Text';
import { TIER_LIMITS } from '../../domain/entitlement/tier';
import { useTheme } from '../../providers/theme';
import { useRemainingScanCount } from './useRemainingScanCount';

/** The Free tier's counter, and `action` at the other end of the row. */
export function ScanHeader({ action }: { action?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const remaining = useRemainingScanCount();
  return (
    <SafeArea edges={['top']}>
      <View style={tw`min-h-16 flex-row items-center gap-3 px-4 py-2`}>
        <View style={tw`flex-1 items-start`}>
          {remaining !== null && (
            <View style={tw`rounded-sheet bg-darkCard px-3.5 py-2`}>
              <Text
                variant="label"
                color={remaining === 0 ? 'onDarkAccent' : 'onDark'}
                maxFontSizeMultiplier={1.4}
              >
                {t('scan.remaining', { remaining, limit: TIER_LIMITS.free.dailyScanLimit })}
              </Text>
            </View>
          )}
        </View>
        {action}
      </View>
    </SafeArea>
  );
}
