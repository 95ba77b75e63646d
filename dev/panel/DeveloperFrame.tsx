import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SafeArea } from '../../src/components/SafeArea';
import { ScrollContent } from '../../src/components/ScrollContent';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { ThemeContext } from '../../src/providers/theme';
import { createTheme } from '../../src/theme/theme';
import { AlertSection } from './AlertSection';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { FileSection } from './FileSection';
import type { SectionProps } from './PanelControls';
import { ScanSection } from './ScanSection';
import { VoiceSection } from './VoiceSection';
import { WatchSection } from './WatchSection';

const PANEL_THEME = createTheme('dark');
const FEED_LABEL = process.env.EXPO_PUBLIC_HAS_OWN_FEEDS ? 'Your rate feeds' : 'Sample rates';

/** Shows the app above a bar that opens the developer panel. */
export function DeveloperFrame({
  children,
  ...props
}: SectionProps & { children: ReactNode }): ReactNode {
  const { tw } = PANEL_THEME;
  const [isOpen, setIsOpen] = useState(false);

  // The app is in the background while the panel covers it, so closing runs its foreground tasks.
  function togglePanel(): void {
    props.services.appLifecycle.controls.setState({ isForeground: isOpen });
    setIsOpen(!isOpen);
  }

  return (
    <SafeAreaProvider>
      <ThemeContext value={PANEL_THEME}>
        <View style={tw`flex-1 overflow-hidden`}>
          <View aria-hidden={isOpen} collapsable={false} style={tw`flex-1`}>
            {children}
          </View>
          {isOpen && (
            <SafeArea edges={['top']} style={tw`absolute inset-0 bg-background`}>
              <ScrollContent>
                <DeviceSection {...props} />
                <BillingSection {...props} />
                <AlertSection {...props} />
                <ScanSection {...props} />
                <VoiceSection {...props} />
                <FileSection {...props} />
                <WatchSection {...props} />
              </ScrollContent>
            </SafeArea>
          )}
        </View>
        <SafeArea edges={['bottom']} style={tw`bg-darkCard`}>
          <Touchable
            style={tw`min-h-7 items-center justify-center`}
            hitSlop={8}
            onPress={togglePanel}
          >
            <Text variant="captionStrong" color="onDarkAccent">
              {isOpen ? 'Back to the app' : `${FEED_LABEL} · Developer panel`}
            </Text>
          </Touchable>
        </SafeArea>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
