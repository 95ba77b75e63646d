import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useAppNavigation } from '../providers/navigation';
import { useTheme } from '../providers/theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { SafeArea } from './SafeArea';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  /** 'close' is for editors, which slide up from the bottom. */
  exitAction?: 'back' | 'close';
  /** Stays visible below `children` and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen: safe areas, keyboard avoidance, the exit button and the title. */
export function StackScreen({
  title,
  exitAction = 'back',
  footer,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const { tw, scheme } = useTheme();
  const navigation = useAppNavigation();
  return (
    <SafeArea edges={['top', 'bottom']} style={tw`flex-1 bg-background`}>
      <FocusedStatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View style={tw`min-h-16 flex-row items-center gap-3 pl-1.5 pr-4`}>
          <IconButton
            icon={exitAction === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${exitAction}`)}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={tw`flex-1 text-right`}
          >
            {title}
          </Text>
        </View>
        <View style={tw`flex-1`}>{children}</View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </SafeArea>
  );
}
