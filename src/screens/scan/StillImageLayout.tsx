import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { padBox } from '../../domain/scan/box';
import {
  getCoverTransform,
  type ImageTransform,
  revealBox,
} from '../../domain/scan/imageTransform';
import type { Box } from '../../domain/scan/scanResult';
import { useServices } from '../../providers/services';
import { useTheme } from '../../providers/theme';
import type { StillImage } from '../../services/camera/Camera';
import { TRANSITION_DURATION_MS } from '../../theme/theme';
import { ScanHeader } from './ScanHeader';
import { StatusBarScrim } from './StatusBarScrim';

const VISIBLE_AREA_MARGIN = 16;

interface StillImageLayoutProps {
  image: StillImage;
  /** The part of `image` that the header, the panel and the keyboard must not cover. */
  focusBox?: Box;
  renderOverlay?(transform: ImageTransform): ReactNode;
  /** The content of the panel. */
  children: ReactNode;
}

/** Shows the scanned image above a panel. Unlike a `Sheet`, it leaves the image interactive. */
export function StillImageLayout({
  image,
  focusBox,
  renderOverlay,
  children,
}: StillImageLayoutProps): ReactNode {
  const { tw } = useTheme();
  const { camera } = useServices();
  const { width, height } = useWindowDimensions();
  const [viewBox, setViewBox] = useState<Box>({ x: 0, y: 0, width, height });
  const [visibleArea, setVisibleArea] = useState(viewBox);

  const coverTransform = getCoverTransform(image, viewBox);
  const transform = focusBox
    ? revealBox(coverTransform, focusBox, padBox(visibleArea, -VISIBLE_AREA_MARGIN))
    : coverTransform;

  return (
    <View
      style={tw`flex-1 overflow-hidden bg-darkCell`}
      onLayout={(event) => setViewBox(event.nativeEvent.layout)}
    >
      <View
        style={{
          position: 'absolute',
          left: transform.offsetX,
          top: transform.offsetY,
          width: image.width * transform.scale,
          height: image.height * transform.scale,
        }}
      >
        <camera.ImageView image={image} />
      </View>
      <StatusBarScrim />
      {renderOverlay?.(transform)}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={tw`flex-1`}>
        <ScanHeader />
        <View
          pointerEvents="none"
          style={tw`min-h-20 flex-1`}
          onLayout={(event) => setVisibleArea(event.nativeEvent.layout)}
        />
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          style={tw`w-full max-w-content shrink self-center rounded-t-sheet bg-background`}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 p-4`}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
