import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { drawAxes, plotWithin } from '../../core/drawing/axes';
import { showChainage, transformBetween, xOf, zoomAbout, type Camera, type Size } from '../../core/drawing/camera';
import { describeProfile, type Profile } from '../../core/drawing/profile';
import { drawSection } from '../../core/drawing/section';
import { drawSelection, selectionUnder, spotUnder, type Selection } from '../../core/drawing/selection';
import type { Mm } from '../../core/model/units';
import { chartStyles, Paint } from './Paint';
import { useCamera } from './useCamera';
import { useChartGestures } from './useChartGestures';
import { useSize } from './useSize';
import { useWheel } from './useWheel';

export interface ChartControls {
  zoom(factor: number): void;
  fit(): void;
  show(chainage: Mm): void;
}

interface Props extends Profile {
  selection: Selection | null;
  onSelect(selection: Selection | null): void;
  controls: Ref<ChartControls>;
}

interface LayerProps {
  painted: Camera;
  live: SharedValue<Camera>;
  size: Size;
  children: ReactNode;
}

function MovingLayer({ painted, live, size, children }: LayerProps) {
  const moved = useAnimatedStyle(
    () => ({ transform: transformBetween(painted, live.get(), size) }),
    [painted, live, size],
  );
  return <Animated.View style={[chartStyles.layer, size, moved]}>{children}</Animated.View>;
}

/** The scales are wrong while the section is being moved, so they fade until it is redrawn. */
function FadingLayer({ painted, live, size, children }: LayerProps) {
  const faded = useAnimatedStyle(() => {
    const { left, top, xScale } = live.get();
    return { opacity: left === painted.left && top === painted.top && xScale === painted.xScale ? 1 : 0.25 };
  }, [painted, live]);
  return <Animated.View style={[chartStyles.layer, size, faded]}>{children}</Animated.View>;
}

function SizedChart({ points, result, selection, onSelect, controls, size }: Props & { size: Size }) {
  const profile = useMemo(() => ({ points, result }), [points, result]);
  const plot = useMemo(() => plotWithin(size, true), [size]);
  const { stage, camera, moveTo } = useCamera(profile, plot);
  const section = useMemo(() => drawSection(profile, camera, plot, true), [profile, camera, plot]);
  const axes = useMemo(() => drawAxes(camera, size, true), [camera, size]);

  const cursorX = selection && xOf(camera, selection.chainage);
  const { gesture, live } = useChartGestures(stage, camera, selection?.kind === 'spot' ? cursorX : null, {
    onSettle: moveTo,
    onTap: (x, y) => result && onSelect(selectionUnder(result, camera, x, y)),
    onRead: x => result && onSelect(spotUnder(result, camera, x)),
    onFit: () => {
      onSelect(null);
      moveTo(null);
    },
  });

  const surface = useRef<View>(null);
  const zoomAt = (factor: number, x: number, y: number) => moveTo(zoomAbout(camera, stage, factor, x, y));
  useWheel(surface, zoomAt);
  useImperativeHandle(controls, () => ({
    zoom: factor =>
      zoomAt(
        factor,
        cursorX !== null && cursorX >= 0 && cursorX <= plot.width ? cursorX : plot.width / 2,
        plot.height / 2,
      ),
    fit: () => moveTo(null),
    show: chainage => moveTo(showChainage(camera, stage, chainage)),
  }));

  // A new key for each camera swaps the moved picture for the sharp one in a single frame.
  const cameraKey = Object.values(camera).join();
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={surface} collapsable={false} testID="plot" style={[chartStyles.plot, plot]}>
          <MovingLayer key={cameraKey} painted={camera} live={live} size={plot}>
            <Paint layer={section} size={plot} />
            {result && selection && <Paint layer={drawSelection(result, selection, camera, plot)} size={plot} />}
          </MovingLayer>
        </View>
      </GestureDetector>
      <FadingLayer painted={camera} live={live} size={size}>
        <Paint layer={axes} size={size} />
      </FadingLayer>
    </>
  );
}

/** The long section, to pinch, pan and tap. */
export function Chart({ style, ...props }: Props & { style: StyleProp<ViewStyle> }) {
  const [size, onLayout] = useSize();
  return (
    <View accessible role="img" aria-label={describeProfile(props)} onLayout={onLayout} style={style}>
      {size && <SizedChart {...props} size={size} />}
    </View>
  );
}
