import { PortalProvider } from '@gorhom/portal';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../providers/createRequiredContext';
import { useTheme } from '../../providers/theme';

/** Registers an open sheet and returns the function that unregisters it. */
type RegisterSheet = () => () => void;

const [SheetContext, useRegisterSheet] = createRequiredContext<RegisterSheet>('SheetContext');

export { useRegisterSheet };

/** Draws open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const [openCount, setOpenCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <PortalProvider>
        {/* A collapsable view would be created by `aria-hidden`, which reattaches every screen. */}
        <View aria-hidden={openCount > 0} collapsable={false} style={tw`flex-1`}>
          {children}
        </View>
      </PortalProvider>
    </SheetContext>
  );
}
