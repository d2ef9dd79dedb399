import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIAGRAM_SIZE, drawParameterDiagram } from '../../../core/drawing/parameterDiagram';
import { Paint } from '../../chart/Paint';

const styles = StyleSheet.create({ diagram: { ...DIAGRAM_SIZE, alignSelf: 'center' } });

const DESCRIPTION =
  'Depth is from the ground to the underside of the concrete. Thickness is the height of the concrete. ' +
  'A step is a change in the trench bottom. Width is across the trench.';

export const ParameterDiagram = memo(function ParameterDiagram() {
  return (
    <View accessible role="img" aria-label={DESCRIPTION} style={styles.diagram}>
      <Paint layer={drawParameterDiagram()} size={DIAGRAM_SIZE} />
    </View>
  );
});
