import { memo, useImperativeHandle, useLayoutEffect, useMemo, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { drawAxes, plotWithin } from '../../core/drawing/axes';
import { showChainage, transformBetween, xOf, zoomAbout, type Camera, type Size } from '../../core/drawing/camera';
import { describeProfile, type Profile } from '../../core/drawing/profile';
import { drawSection } from '../../core/drawing/section';
import { drawSelection, selectionUnder, spotUnder, type Selection } from '../../core/drawing/selection';
import type { Mm } from '../../core/model/units';
import { Blank, stencil } from '../ui/Stencil';
import { chartStyles, Paint } from './Paint';
import { Surface } from './Surface';
import { useCamera } from './useCamera';
import { useSize } from './useSize';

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
}

const MovingLayer = stencil(function MovingLayer({ painted, live, size }: LayerProps) {
  const moved = useAnimatedStyle(
    () => ({ transform: transformBetween(painted, live.get(), size) }),
    [painted, live, size],
  );
  return (
    <View style={[chartStyles.plot, size]}>
      <Animated.View style={[chartStyles.layer, size, moved]}>
        <Blank number={0} />
        <Blank number={1} />
      </Animated.View>
    </View>
  );
});

/** The scales are wrong while the section is being moved, so they fade until it is redrawn. */
const Axes = memo(function Axes({ painted, live, size }: LayerProps) {
  const faded = useAnimatedStyle(() => {
    const { left, top, xScale } = live.get();
    return { opacity: left === painted.left && top === painted.top && xScale === painted.xScale ? 1 : 0.25 };
  }, [painted, live]);
  return (
    <Animated.View style={[chartStyles.layer, size, faded]}>
      <Paint layer={drawAxes(painted, size, true)} size={size} />
    </Animated.View>
  );
});

function SizedChart({ points, result, selection, onSelect, controls, size }: Props & { size: Size }) {
  const profile = useMemo(() => ({ points, result }), [points, result]);
  const plot = useMemo(() => plotWithin(size, true), [size]);
  const { stage, camera, live, moveTo } = useCamera(profile, plot);
  const section = useMemo(() => drawSection(profile, camera, plot, true), [profile, camera, plot]);

  const selectedX = selection && xOf(camera, selection.chainage);
  const spotX = selection?.kind === 'spot' ? selectedX : null;
  const cursorX = useSharedValue(spotX);
  useLayoutEffect(() => cursorX.set(spotX), [cursorX, spotX]);

  // They keep their identity, so that an edit does not set the gestures up again.
  const handlers = {
    onZoom: useLatestCallback((factor: number, x: number, y: number) => moveTo(zoomAbout(camera, stage, factor, x, y))),
    onSettle: useLatestCallback(moveTo),
    onTap: useLatestCallback((x: number, y: number) => result && onSelect(selectionUnder(result, camera, x, y))),
    onRead: useLatestCallback((x: number) => result && onSelect(spotUnder(result, camera, x))),
    onFit: useLatestCallback(() => {
      onSelect(null);
      moveTo(null);
    }),
  };
  const focusX = selectedX !== null && selectedX >= 0 && selectedX <= plot.width ? selectedX : plot.width / 2;
  useImperativeHandle(controls, () => ({
    zoom: factor => handlers.onZoom(factor, focusX, plot.height / 2),
    fit: () => moveTo(null),
    show: chainage => moveTo(showChainage(camera, stage, chainage)),
  }));

  return (
    <>
      {/* A new key for each camera swaps the moved picture for the sharp one in a single frame. */}
      <MovingLayer
        key={Object.values(camera).join()}
        painted={camera}
        live={live}
        size={plot}
        fillings={[
          <Paint layer={section} size={plot} />,
          result && selection && <Paint layer={drawSelection(result, selection, camera, plot)} size={plot} />,
        ]}
      />
      <Axes painted={camera} live={live} size={size} />
      <Surface stage={stage} live={live} cursorX={cursorX} {...handlers} />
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
