import type { ReactNode } from 'react';
import { type GestureResponderEvent, Keyboard, View } from 'react-native';
import { findNearestBoxIndex, padBox } from '../../domain/scan/box';
import { type ImageTransform, transformBox } from '../../domain/scan/imageTransform';
import type { Box } from '../../domain/scan/scanResult';
import { useTheme } from '../../providers/theme';
import type { PriceSelection } from './PriceSelection';

const MAX_TAP_DISTANCE = 24;
const MIN_OUTLINE_PADDING = 4;
const OUTLINE_PADDING_RATIO = 0.16;

/**
 * Outlines the prices on the image. On a receipt, 44-point buttons would overlap, so a tap selects
 * the nearest price instead. Screen reader users select one in `AlternativePrices`.
 */
export function PriceOutlines({
  candidates,
  selectedCandidate,
  onSelect,
  transform,
}: PriceSelection & { transform: ImageTransform }): ReactNode {
  const { tw } = useTheme();
  const boxes = candidates.map(({ box }) => transformBox(box, transform));

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    Keyboard.dismiss();
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const candidate = candidates[findNearestBoxIndex(boxes, point, MAX_TAP_DISTANCE)];
    if (candidate) onSelect(candidate);
  }

  return (
    <View
      aria-hidden
      style={tw`absolute inset-0`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
    >
      {boxes.map((box, index) => (
        <PriceOutline key={index} box={box} isSelected={candidates[index] === selectedCandidate} />
      ))}
    </View>
  );
}

function PriceOutline({ box, isSelected }: { box: Box; isSelected: boolean }): ReactNode {
  const { tw } = useTheme();
  const padding = MIN_OUTLINE_PADDING + box.height * OUTLINE_PADDING_RATIO;
  const { x, y, width, height } = padBox(box, padding);
  return (
    <View
      pointerEvents="none"
      style={[
        tw`absolute overflow-hidden`,
        isSelected
          ? tw`border-[3px] border-brand`
          : tw`border-[1.5px] border-dashed border-controlOutline`,
        { left: x, top: y, width, height, borderRadius: padding },
      ]}
    >
      {isSelected && <View style={tw`flex-1 bg-brand opacity-15`} />}
    </View>
  );
}
