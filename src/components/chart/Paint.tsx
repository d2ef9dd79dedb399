import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS } from '../../config/theme';
import { AXES } from '../../core/drawing/axes';
import type { Size } from '../../core/drawing/camera';
import { LABEL_SIZE, paintOf, type Layer } from '../../core/drawing/shapes';
import { usePalette } from '../ui/theme';

export const chartStyles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  plot: { position: 'absolute', left: AXES.left, top: 0, overflow: 'hidden' },
});

/** Paints one layer of a drawing, at exactly the size of its view. */
export const Paint = memo(function Paint({ layer, size }: { layer: Layer; size: Size }) {
  const palette = usePalette();
  return (
    <Svg {...size} style={chartStyles.layer} aria-hidden>
      {layer.shapes.map(({ pen, path }, index) => (
        <Path key={index} d={path} {...paintOf(pen, palette)} />
      ))}
      {layer.labels.map(({ x, y, text, colour }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          fill={palette[colour]}
          fontFamily={FONTS.regular}
          fontSize={LABEL_SIZE}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
