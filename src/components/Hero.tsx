import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../providers/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton, type IconButtonProps } from './IconButton';
import { SafeArea } from './SafeArea';
import { Text } from './Text';

interface HeroProps {
  title: ReactNode;
  /** Controls at the end of the title row, usually `HeroButton`s. */
  actions?: ReactNode;
  /** Content below the title row. It sets its own padding. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The orange top of a screen. It extends under the status bar. */
export function Hero({ title, actions, children, style }: HeroProps): ReactNode {
  const { tw } = useTheme();
  return (
    <SafeArea edges={['top']} style={[tw`rounded-b-sheet bg-brand`, style]}>
      <FocusedStatusBar style="dark" />
      <View style={tw`min-h-16 flex-row items-center gap-2 px-4 py-2`}>
        <View style={tw`flex-1`}>
          {typeof title === 'string' ? (
            <Text role="heading" variant="heading" color="onBrand" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </SafeArea>
  );
}

export function HeroButton(props: IconButtonProps): ReactNode {
  return <IconButton color="onBrand" background="brandTint" iconSize={22} {...props} />;
}
