import { memo, useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { drawAxes, plotWithin } from '../../core/drawing/axes';
import type { Size } from '../../core/drawing/camera';
import { COMPACT_MARGINS, describeProfile, stageOf, type Profile } from '../../core/drawing/profile';
import { drawSection } from '../../core/drawing/section';
import { drawCursor } from '../../core/drawing/selection';
import type { Point } from '../../core/model/job';
import { chartStyles, Paint } from './Paint';
import { useSize } from './useSize';

interface Props extends Profile {
  marked?: Point | null;
}

function Drawing({ points, result, marked, size }: Props & { size: Size }) {
  const { plot, camera, section, axes } = useMemo(() => {
    const plot = plotWithin(size, false);
    const camera = stageOf({ points, result }, plot, COMPACT_MARGINS).fitted;
    return {
      plot,
      camera,
      section: drawSection({ points, result }, camera, plot, false),
      axes: drawAxes(camera, size, false),
    };
  }, [points, result, size]);
  return (
    <>
      <View style={[chartStyles.plot, plot]}>
        <Paint layer={section} size={plot} />
        {marked && <Paint layer={drawCursor(marked, camera, plot)} size={plot} />}
      </View>
      <Paint layer={axes} size={size} />
    </>
  );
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
