import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../providers/theme';
import { AssetIcon } from './AssetIcon';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 168;
const ILLUSTRATION_HEIGHT_RATIO = 0.19;

interface EmptyStateProps {
  /** The centre of the illustration: an icon name, or any drawing. */
  illustration: IconName | ReactElement;
  /** Surrounds the illustration with flags and a coin. For invitations, not for errors. */
  hasAssetIcons?: boolean;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** Fills an area that has no content: empty, failed, locked or lacking a permission. */
export function EmptyState({
  illustration,
  hasAssetIcons = false,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { tw } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const fullSize = Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_HEIGHT_RATIO);
  // Large text takes space from an icon. A drawing has a fixed size.
  const size = Math.round(
    typeof illustration === 'string' ? fullSize / Math.max(fontScale, 1) : fullSize,
  );

  return (
    <View style={tw`w-full max-w-100 grow justify-center gap-2 self-center p-4`}>
      <View
        aria-hidden
        style={[
          tw`mb-4 items-center justify-center self-center rounded-full bg-accentBackground`,
          { width: size, height: size },
        ]}
      >
        {typeof illustration === 'string' ? (
          <Icon name={illustration} size={size * 0.44} color="brand" />
        ) : (
          illustration
        )}
        {hasAssetIcons && <SurroundingAssetIcons iconSize={size / 4} />}
      </View>
      <Text role="heading" variant="title" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="textSecondary" style={tw`text-center`}>
        {message}
      </Text>
      {children && <View style={tw`mt-3 gap-3`}>{children}</View>}
    </View>
  );
}

const POSITION_BY_CODE = {
  BTC: '-left-2 top-[10%]',
  USD: '-right-2.5 top-[4%]',
  MXN: '-right-0.5 bottom-0.5',
};

function SurroundingAssetIcons({ iconSize }: { iconSize: number }): ReactNode {
  const { tw } = useTheme();
  return Object.entries(POSITION_BY_CODE).map(([code, position]) => (
    <View key={code} style={tw`absolute ${position}`}>
      <AssetIcon code={code} size={iconSize} />
    </View>
  ));
}
