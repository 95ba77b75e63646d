import { Portal } from '@gorhom/portal';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useId } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../useBackButton';
import { useRegisterSheet } from './SheetHost';
import { SheetSurface, type SheetProps } from './SheetSurface';

/**
 * A bottom sheet that is open while it is mounted and its screen is focused.
 *
 * `children` render in a portal, one commit after their owner. Keep the state of a text field in
 * a component inside the sheet, and mount a second sheet beside this one, not inside it.
 */
export function Sheet(props: SheetProps): ReactNode {
  const registerSheet = useRegisterSheet();
  // The portal host sets no keys, so a sheet would inherit the state of the one it replaces.
  const key = useId();

  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      return registerSheet();
    }, [registerSheet]),
  );

  useBackButton(props.onClose);

  return (
    useIsFocused() && (
      <Portal>
        <SheetSurface key={key} {...props} />
      </Portal>
    )
  );
}
