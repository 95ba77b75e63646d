import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown below the field unless there is an `error`. */
  hint?: string;
  /** Shown inside the field, before and after its value. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, outline and message that every form field shares. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  containerStyle,
  isFocused = false,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const highlight = error ? 'border-loss' : 'border-brand';
  // The padding offsets the border width, so that focusing moves nothing.
  const outline = error || isFocused ? `border-2 ${highlight}` : 'border border-border p-px';
  useAnnouncement(error);

  return (
    <View style={[tw`gap-1.5`, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={tw`min-h-control flex-row rounded-field bg-card ${outline}`}>{children}</View>
      {error ? (
        <Text role="alert" variant="label" color="loss">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="detail" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
