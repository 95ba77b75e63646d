import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParams } from '../providers/navigation';
import { useTheme } from '../providers/theme';

const ICON_BY_TAB: Record<keyof TabParams, IconName> = {
  Converter: 'swap-horizontal',
  Scan: 'scan',
  Portfolios: 'pie-chart',
  Alerts: 'notifications',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      // VoiceOver announces tabs only as the native children of a 'tabbar', which Android rejects.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[
        tw`flex-row border-t border-border bg-background px-1`,
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
            style={tw`grow items-center gap-0.5 pb-1.5 pt-2.5`}
            onPress={() => navigation.navigate(name)}
          >
            {isSelected && <View style={tw`absolute inset-x-2 -top-px h-1 rounded-b bg-brand`} />}
            <Icon name={ICON_BY_TAB[name]} color={isSelected ? 'brand' : 'textSecondary'} />
            {/* Five labels fill the narrowest screen; a long press magnifies them instead. */}
            <Text
              variant="captionStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              allowFontScaling={false}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
