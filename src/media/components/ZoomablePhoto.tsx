import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, type ComposedGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { toImageSource, type DisplayMedia } from "../display";
import { clampOffset, fitInside, INITIAL_ZOOM, zoomAround, type Size, type Zoom } from "../zoom";

const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

type GestureSettings = { zoom: SharedValue<Zoom>; photo: Size; viewport: Size; onDismiss(): void };

/** Pinch and double tap zoom. A drag moves a zoomed photo, and dismisses one that is not zoomed. */
function createGestures({ zoom, photo, viewport, onDismiss }: GestureSettings): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX, y: focalY };
    const zoomed = zoomAround(zoom.get(), zoom.get().scale * scaleChange, focus, viewport);
    zoom.set(clampOffset(zoomed, photo, viewport));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      const moved = { scale, x: x + changeX, y: y + changeY };
      const isDismissing = scale === 1 && numberOfPointers === 1;
      zoom.set(isDismissing ? { ...moved, x: 0 } : clampOffset(moved, photo, viewport));
    })
    .onEnd(() => {
      const { scale, y } = zoom.get();
      if (scale === 1 && Math.abs(y) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        zoom.set(withTiming(clampOffset(zoom.get(), photo, viewport)));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((focus) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const zoomed = zoomAround(zoom.get(), scale, focus, viewport);
      zoom.set(withTiming(clampOffset(zoomed, photo, viewport)));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
}

type Props = { media: DisplayMedia; onDismiss(): void; onError(): void };

export function ZoomablePhoto({ media, onDismiss, onError }: Props): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const { width, height, url, thumbnailUrl } = media;
  const photo = width && height ? fitInside({ width, height }, viewport) : viewport;
  const zoom = useSharedValue(INITIAL_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={createGestures({ zoom, photo, viewport, onDismiss })}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={t("media.photo")}
            source={toImageSource(url)}
            placeholder={thumbnailUrl ? toImageSource(thumbnailUrl) : undefined}
            contentFit="contain"
            placeholderContentFit="contain"
            // A copy that is downscaled to the screen would blur when zoomed.
            allowDownscaling={false}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
