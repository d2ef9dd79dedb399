import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { FONTS } from '../../config/theme';
import { AXES } from '../../core/drawing/axes';
import type { Size } from '../../core/drawing/camera';
import { LABEL_SIZE, paintOf, type Label, type Layer, type Shape } from '../../core/drawing/shapes';
import { usePalette } from '../ui/theme';
import { G, Path, Text } from './svgParts';

export const chartStyles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  plot: { position: 'absolute', left: AXES.left, top: 0, overflow: 'hidden' },
});

const PaintedShape = memo(function PaintedShape({ pen, path }: Shape) {
  return <Path d={path} {...paintOf(pen, usePalette())} />;
});

const PaintedLabel = memo(function PaintedLabel({ x, y, text, colour }: Label) {
  return (
    <Text x={x} y={y} fill={usePalette()[colour]}>
      {text}
    </Text>
  );
});

/** Paints one layer of a drawing, at exactly the size of its view. */
export const Paint = memo(function Paint({ layer, size }: { layer: Layer; size: Size }) {
  return (
    <Svg {...size} style={chartStyles.layer} aria-hidden>
      {layer.shapes.map(shape => (
        <PaintedShape key={shape.pen} {...shape} />
      ))}
      {layer.labels.length > 0 && (
        <G fontFamily={FONTS.regular} fontSize={LABEL_SIZE} textAnchor="middle">
          {layer.labels.map((label, index) => (
            <PaintedLabel key={index} {...label} />
          ))}
        </G>
      )}
    </Svg>
  );
});
