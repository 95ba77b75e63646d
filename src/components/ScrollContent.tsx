import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from '../providers/theme';
import { useInputScrolling } from './useInputScrolling';

/** A scrolling column with the standard gutter and gap, centred on wide screens. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const { tw } = useTheme();
  const inputScrollingProps = useInputScrolling();
  return (
    <ScrollView
      {...inputScrollingProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`w-full max-w-content grow gap-3 self-center p-4`,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
