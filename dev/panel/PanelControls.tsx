import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { useTheme } from '../../src/providers/theme';
import type { DevServices } from '../createDevServices';
import type { DevOptions } from '../devOptions';

export interface SectionProps {
  services: DevServices;
  options: DevOptions;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3`}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function PanelRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="group" aria-label={label} style={tw`gap-1`}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={tw`flex-row flex-wrap gap-2`}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  title: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ title, isSelected = false, onPress }: PanelButtonProps): ReactNode {
  const { tw } = useTheme();
  const background = isSelected ? 'bg-surfaceInverse' : 'bg-surfaceMuted';
  return (
    <Touchable
      style={tw`items-center justify-center rounded-field px-3 ${background}`}
      onPress={onPress}
    >
      <Text variant="label" color={isSelected ? 'onSurfaceInverse' : 'text'}>
        {title}
      </Text>
    </Touchable>
  );
}

interface PanelChoiceProps<Controls, Key extends keyof Controls> {
  label: string;
  controls: StoreApi<Controls>;
  name: Key;
  valueByTitle: Record<string, Controls[Key]>;
}

/** One button for each value that the control `name` of a fake can take. */
export function PanelChoice<Controls, Key extends keyof Controls>({
  label,
  controls,
  name,
  valueByTitle,
}: PanelChoiceProps<Controls, Key>): ReactNode {
  const currentValue = useStore(controls, (state) => state[name]);
  return (
    <PanelRow label={label}>
      {Object.entries(valueByTitle).map(([title, value]) => (
        <PanelButton
          key={title}
          title={title}
          isSelected={value === currentValue}
          onPress={() => controls.setState((state) => ({ ...state, [name]: value }))}
        />
      ))}
    </PanelRow>
  );
}
