import { memo, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '../../../core/drawing/selection';
import { stepBeside } from '../../../core/foundation/lookup';
import type { Step } from '../../../core/foundation/types';
import { extentOf } from '../../../core/ground/line';
import type { Job } from '../../../core/model/job';
import type { Mm } from '../../../core/model/units';
import type { ChartControls } from '../../chart/Chart';
import { Button, IconButton } from '../../ui/Button';
import { ChainageSheet } from '../shared/ChainageSheet';
import type { GoTo } from './panel';

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
  wide: { flexGrow: 1 },
  chainage: { paddingHorizontal: 4 },
});

interface Props {
  job: Job;
  steps: readonly Step[] | undefined;
  selection: Selection | null;
  chart: RefObject<ChartControls | null>;
  fills: boolean;
  onGoTo: GoTo;
}

const Buttons = memo(function Buttons({
  job,
  previous,
  next,
  chart,
  fills,
  onGoTo,
}: Omit<Props, 'steps' | 'selection'> & { previous?: Mm; next?: Mm }) {
  const [typing, setTyping] = useState(false);
  return (
    <View style={[styles.tools, fills && styles.wide]}>
      <IconButton
        icon="previous"
        label="Previous step"
        disabled={previous === undefined}
        onPress={() => onGoTo(previous!, 'step')}
      />
      <IconButton icon="next" label="Next step" disabled={next === undefined} onPress={() => onGoTo(next!, 'step')} />
      <Button
        label="Go to a chainage"
        text="Ch…"
        kind="plain"
        onPress={() => setTyping(true)}
        style={styles.chainage}
      />
      <IconButton icon="subtract" label="Zoom out" onPress={() => chart.current?.zoom(0.5)} />
      <IconButton icon="add" label="Zoom in" onPress={() => chart.current?.zoom(2)} />
      <IconButton icon="fit" label="Fit the profile" onPress={() => chart.current?.fit()} />
      {typing && <ChainageSheet within={extentOf(job.points)} onGo={onGoTo} onClose={() => setTyping(false)} />}
    </View>
  );
});

/** Everything that the gestures do, as buttons for gloves. */
export function ChartTools({ steps = [], selection, ...props }: Props) {
  const beside = (way: 1 | -1) => stepBeside(steps, selection?.chainage ?? -1, way)?.chainage;
  return <Buttons {...props} previous={selection ? beside(-1) : undefined} next={beside(1)} />;
}
