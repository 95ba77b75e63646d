import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this scale, a long Russian word is wider than the row on a narrow phone. */
const MAX_ROW_FONT_SCALE = 1.5;

/** An outlined card of `ListRow`s. Each row draws its top divider, and the first is clipped. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`overflow-hidden py-0`}>
      <View style={tw`-mt-px`}>{children}</View>
    </Card>
  );
}

interface ListRowProps extends TouchableProps {
  icon: IconName;
  title: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. Null shows nothing. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  title,
  value,
  isDestructive = false,
  accessory = <Icon name="chevron-forward" size={18} color="textSecondary" />,
  ...props
}: ListRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      style={tw`min-h-control flex-row items-center gap-3 border-t border-border py-2`}
      {...props}
    >
      <Icon name={icon} color={isDestructive ? 'loss' : 'accent'} />
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'loss' : 'text'}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          style={tw`shrink`}
        >
          {title}
        </Text>
        {value !== undefined && (
          <Text
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={tw`shrink`}
          >
            {value}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
