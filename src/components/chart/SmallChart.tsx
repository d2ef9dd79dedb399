import { memo, useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { drawAxes, plotWithin } from '../../core/drawing/axes';
import type { Camera, Size } from '../../core/drawing/camera';
import { COMPACT_MARGINS, describeProfile, stageOf, type Profile } from '../../core/drawing/profile';
import { drawSection } from '../../core/drawing/section';
import { drawCursor } from '../../core/drawing/selection';
import type { Point } from '../../core/model/job';
import { Blank, stencil } from '../ui/Stencil';
import { chartStyles, Paint } from './Paint';
import { useSize } from './useSize';

interface Props extends Profile {
  marked?: Point | null;
}

const Frame = stencil(({ size, ...camera }: Camera & { size: Size }) => (
  <>
    <View style={[chartStyles.plot, plotWithin(size, false)]}>
      <Blank number={0} />
    </View>
    <Paint layer={drawAxes(camera, size, false)} size={size} />
  </>
));

function Drawing({ points, result, marked, size }: Props & { size: Size }) {
  const plot = useMemo(() => plotWithin(size, false), [size]);
  const { camera, section } = useMemo(() => {
    const camera = stageOf({ points, result }, plot, COMPACT_MARGINS).fitted;
    return { camera, section: drawSection({ points, result }, camera, plot, false) };
  }, [points, result, plot]);
  // The cursor shares the section's picture, because a keystroke moves both.
  const shapes = section.shapes.concat(marked ? drawCursor(marked, camera, plot).shapes : []);
  return <Frame {...camera} size={size} fillings={[<Paint layer={{ shapes, labels: [] }} size={plot} />]} />;
}

/** The whole profile, always fitted, with no gestures. */
export const SmallChart = memo(function SmallChart({ style, ...props }: Props & { style: StyleProp<ViewStyle> }) {
  const [size, onLayout] = useSize();
  return (
    <View accessible role="img" aria-label={describeProfile(props)} onLayout={onLayout} style={style}>
      {size && <Drawing {...props} size={size} />}
    </View>
  );
});
