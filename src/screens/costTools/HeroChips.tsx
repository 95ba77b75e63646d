import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { useCardFee } from '../../providers/useCardFee';
import { useOpenCostTool } from './CostToolSheets';

export function CardFeeChip(): ReactNode {
  const { t } = useTranslation();
  const cardFee = useCardFee();
  const openCostTool = useOpenCostTool();
  return (
    <HeroChip
      icon="card-outline"
      title={cardFee ? `+${cardFee.percentageText}` : t('costTools.fee.chip')}
      aria-label={cardFee?.label}
      isActive={cardFee !== null}
      onPress={() => openCostTool({ kind: 'cardFee' })}
    />
  );
}

/** Shows the converter's past date. A tap returns to today. */
export function PastDateChip({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { setPastDate } = useStoreActions('costTools');
  return (
    <HeroChip
      isActive
      icon="close-circle"
      title={formatDate(date)}
      aria-label={t('costTools.past.reset', { date: formatDate(date) })}
      onPress={() => setPastDate(null)}
    />
  );
}

interface HeroChipProps extends TouchableProps {
  icon: IconName;
  title: string;
  isActive: boolean;
}

function HeroChip({ icon, title, isActive, ...props }: HeroChipProps): ReactNode {
  const { tw } = useTheme();
  const color = isActive ? 'onDark' : 'onBrand';
  const background = isActive ? 'bg-darkCell' : 'bg-brandTint';
  return (
    <Touchable style={tw`shrink justify-center`} {...props}>
      <View style={tw`flex-row items-center gap-1.5 rounded-card px-3 py-1.5 ${background}`}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={tw`shrink`}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
