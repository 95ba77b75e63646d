import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Decimal } from '../../domain/money/decimal';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
import { MoneyText } from './MoneyText';

interface RecordRowProps {
  icon: ReactNode;
  title: string;
  /** Ends the line of `title`. */
  amount?: { value: Decimal | null; currencyCode: string };
  subtitle: string;
  /** Ends the line of `subtitle`, or takes the next line if it does not fit. */
  subtitleFigure?: ReactNode;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  onPress(): void;
  /** Further lines. */
  children?: ReactNode;
}

/** The layout that a holding and a purchase share. Large text takes one full-width column. */
export function RecordRow({
  icon,
  title,
  amount,
  subtitle,
  subtitleFigure,
  accessory,
  onPress,
  children,
}: RecordRowProps): ReactNode {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      style={tw.style('flex-row items-center gap-3 py-2', isLargeText && 'border-t border-border')}
      onPress={onPress}
    >
      {!isLargeText && icon}
      <View style={tw`flex-1`}>
        <View style={!isLargeText && tw`flex-row justify-between gap-2`}>
          <Text variant="bodyStrong" style={tw`shrink`}>
            {title}
          </Text>
          {amount && (
            <MoneyText
              {...amount}
              variant="bodyStrong"
              align={isLargeText ? 'left' : 'right'}
              style={!isLargeText && tw`min-w-[50%] flex-1`}
            />
          )}
        </View>
        <View style={!isLargeText && tw`flex-row flex-wrap gap-x-3`}>
          <Text variant="detail" color="textSecondary" style={tw`shrink`}>
            {subtitle}
          </Text>
          <View style={!isLargeText && tw`shrink grow items-end`}>{subtitleFigure}</View>
        </View>
        {children}
      </View>
      {accessory}
    </Touchable>
  );
}
