import type { ReactNode } from 'react';
import { Text } from '../../components/Text';
import { useTheme } from '../../providers/theme';

export function SectionHeading({ title }: { title: string }): ReactNode {
  const { tw } = useTheme();
  return (
    <Text role="heading" variant="label" color="textSecondary" style={tw`pb-1 pt-4`}>
      {title}
    </Text>
  );
}
