import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, ROW_HEIGHT, SPACE } from '@/constants/metrics';
import { MINI_MAX_WIDTH, MINI_VIDEO_WIDTH, VIDEO_GROUND } from '@/constants/player';
import { useMiniPlayerFloor } from '@/hooks/use-mini-player-floor';
import { usePalette } from '@/hooks/use-palette';
import { closePlayer } from '@/store/player-store';

const TIMING = { duration: 220 };
const DRAG_AFTER = 10;
/** A swipe closes the strip once it has gone, or is flung, this share of the strip's width. */
const DISMISS_SHARE = 0.4;
const FLING_SEC = 0.1;

interface PlayerFrameProps {
  isMini: boolean;
  picture: ReactNode;
  children: ReactNode;
}

/** One view that changes shape between the full screen and the strip. Moving the video would rebuffer it. */
export default function PlayerFrame({ isMini, picture, children }: PlayerFrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const floor = useMiniPlayerFloor();
  const [measured, setMeasured] = useState<{ width: number; height: number }>();
  const [isDragging, setDragging] = useState(false);
  const { width, height } = measured ?? screen;
  const stripWidth = Math.min(width - 2 * SPACE.sm, MINI_MAX_WIDTH);
  const restingTop = height - insets.bottom - floor - SPACE.sm - ROW_HEIGHT;
  const highestLift = insets.top + SPACE.sm - restingTop;

  const smallness = useSharedValue(Number(isMini));
  const presence = useSharedValue(0);
  const slide = useSharedValue(0);
  const lift = useSharedValue(0);
  useEffect(() => smallness.set(withTiming(Number(isMini), TIMING)), [isMini, smallness]);
  useEffect(() => presence.set(withTiming(1, TIMING)), [presence]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isMini)
        .minDistance(DRAG_AFTER)
        .onStart(() => scheduleOnRN(setDragging, true))
        .onChange(({ changeX, changeY }) => {
          slide.set(slide.get() + changeX);
          lift.set(clamp(lift.get() + changeY, highestLift, 0));
        })
        .onEnd(({ velocityX }) => {
          const reach = slide.get() + velocityX * FLING_SEC;
          if (Math.abs(reach) < stripWidth * DISMISS_SHARE) {
            slide.set(withTiming(0, TIMING));
            scheduleOnRN(setDragging, false);
          } else {
            slide.set(withTiming(Math.sign(reach) * width, TIMING, () => scheduleOnRN(closePlayer)));
          }
        }),
    [isMini, slide, lift, highestLift, stripWidth, width],
  );

  const frameShape = useAnimatedStyle(() => {
    const share = smallness.get();
    return {
      left: share * (width - stripWidth - SPACE.sm + slide.get()),
      top: share * (restingTop + Math.max(lift.get(), highestLift)),
      width: width + share * (stripWidth - width),
      height: height + share * (ROW_HEIGHT - height),
      borderRadius: share * RADIUS.card,
      opacity: presence.get(),
    };
  });
  const pictureShape = useAnimatedStyle(() => ({
    width: width + smallness.get() * (MINI_VIDEO_WIDTH - width),
  }));

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}>
      <GestureDetector gesture={drag}>
        <Animated.View
          // One role for both sizes: on the web, another role is another element, and so a new video.
          role="dialog"
          aria-label={isMini ? 'Mini-player' : 'Player'}
          aria-modal={!isMini || undefined}
          style={[styles.frame, { backgroundColor: palette.surface }, frameShape]}
        >
          <Animated.View style={[styles.picture, pictureShape]}>{picture}</Animated.View>
          {/* A drag that ends on a button must not press it. */}
          <View style={[StyleSheet.absoluteFill, isDragging && styles.untouchable]}>{children}</View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  frame: { position: 'absolute', overflow: 'hidden', boxShadow: '0 2px 12px #00000055' },
  picture: { height: '100%', backgroundColor: VIDEO_GROUND },
  untouchable: { pointerEvents: 'none' },
});
