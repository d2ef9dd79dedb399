import { useLayoutEffect } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH } from '../../config/theme';
import { isFitted, panBy, zoomAbout, type Camera, type Stage } from '../../core/drawing/camera';

interface Handlers {
  onSettle(camera: Camera): void;
  onTap(x: number, y: number): void;
  onRead(x: number): void;
  onFit(): void;
}

/**
 * Gestures move `live` on the UI thread, and the chart is redrawn when they end.
 * One finger reads the ground where there is nothing to pan, or where it takes hold of the cursor.
 */
export function useChartGestures(stage: Stage, camera: Camera, cursorX: number | null, handlers: Handlers) {
  const { onSettle, onTap, onRead, onFit } = handlers;
  const live = useSharedValue(camera);
  const panning = useSharedValue(false);
  const pinching = useSharedValue(false);
  const reading = useSharedValue(false);
  useLayoutEffect(() => live.set(camera), [live, camera]);

  const settle = () => {
    'worklet';
    if (!panning.get() && !pinching.get() && !reading.get()) scheduleOnRN(onSettle, live.get());
  };

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: ({ x }) => {
      'worklet';
      reading.set(isFitted(live.get(), stage) || (cursorX !== null && Math.abs(x - cursorX) < TOUCH / 2));
    },
    onActivate: () => {
      'worklet';
      panning.set(true);
    },
    onUpdate: ({ x, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) reading.set(false);
      if (reading.get()) scheduleOnRN(onRead, x);
      else live.set(panBy(live.get(), stage, changeX, changeY));
    },
    onDeactivate: () => {
      'worklet';
      panning.set(false);
      settle();
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      pinching.set(true);
      reading.set(false);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      live.set(zoomAbout(live.get(), stage, scaleChange, focalX, focalY));
    },
    onDeactivate: () => {
      'worklet';
      pinching.set(false);
      settle();
    },
  });

  // A single tap does not wait to see whether a second follows, so that it is answered at once.
  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, x, y);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onFit);
    },
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), useSimultaneousGestures(tap, doubleTap));
  return { gesture, live };
}
