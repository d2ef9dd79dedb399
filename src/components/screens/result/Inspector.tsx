import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import type { Selection } from '../../../core/drawing/selection';
import { stepIndexAt } from '../../../core/foundation/lookup';
import { spotAt } from '../../../core/foundation/settingOut';
import { stepRow } from '../../../core/foundation/tables';
import type { Result } from '../../../core/foundation/types';
import type { Mark } from '../../../core/model/records';
import { formatMetres } from '../../../core/model/units';
import { atChainage } from '../../../core/model/words';
import { removeStep } from '../../../core/store/actions/layout';
import { Button, IconButton } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Menu } from '../../ui/Sheet';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch } from '../shared/hooks';
import { newMark } from '../shared/MarkSheet';
import { staffFacts, useCollimation } from './staff';

const styles = StyleSheet.create({
  title: { paddingLeft: SPACE.m },
  facts: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs },
});

interface Props {
  result: Result;
  selection: Selection;
  /** All on one line, beside the chart's tools. */
  slim: boolean;
  onMark(mark: Mark): void;
  onClose(): void;
}

function StepInspector({ result, index, onClose }: Props & { index: number }) {
  const dispatch = useAppDispatch();
  const { number, chainage, direction, height } = stepRow(result, index);
  const remove = () => {
    onClose();
    dispatch(removeStep(result.steps[index].id));
  };
  return (
    <View style={[box.tightRow, styles.title]}>
      <View style={box.fill}>
        <Text type="label">Ch {chainage}</Text>
        <Note>
          Step {number}, {direction} {height}
        </Note>
      </View>
      <Button label="Remove step" kind="plain" onPress={remove} />
      <IconButton icon="close" label="Clear the selection" onPress={onClose} />
    </View>
  );
}

function SpotInspector({ result, selection, slim, onMark, onClose }: Props) {
  const collimation = useCollimation();
  const [marking, setMarking] = useState(false);
  const spot = spotAt(result, selection.chainage);
  if (!spot) return null;
  const facts = [
    { name: 'Ground', value: formatMetres(spot.ground) },
    { name: 'Bottom', value: formatMetres(spot.bottom) },
    { name: 'Dig', value: formatMetres(spot.depth) },
    { name: 'Concrete', value: formatMetres(spot.top) },
  ];
  const staff = staffFacts(collimation, spot.bottom, spot.top);
  const markHere = (kind: Mark['kind']) => () => onMark(newMark(kind, formatMetres(spot.chainage)));
  return (
    <>
      {!slim && (
        <View style={[box.tightRow, styles.title]}>
          <Text type="strong" style={box.fill}>
            {atChainage(spot.chainage)}
          </Text>
          <Button label="Mark here" kind="plain" onPress={() => setMarking(true)} />
          <IconButton icon="close" label="Clear the selection" onPress={onClose} />
        </View>
      )}
      <View style={styles.facts}>
        <Facts width={62} facts={slim ? [{ name: 'Chainage', value: formatMetres(spot.chainage) }, ...facts] : facts} />
        {staff.length > 0 && <Facts facts={staff} />}
      </View>
      {marking && (
        <Menu
          title={`Mark ${atChainage(spot.chainage)}`}
          onClose={() => setMarking(false)}
          items={[
            { label: 'Go deeper', icon: 'down', onPress: markHere('deeper') },
            { label: 'Keep clear', icon: 'close', onPress: markHere('keepClear') },
          ]}
        />
      )}
    </>
  );
}

/** The selected step, or the figures at the selected chainage. A step that has gone leaves its chainage. */
export function Inspector(props: Props) {
  const rules = useRules();
  const index = props.selection.kind === 'step' ? stepIndexAt(props.result.steps, props.selection.chainage) : -1;
  return (
    <View testID="inspector" style={[rules.selected, !props.slim && rules.above]}>
      {index < 0 ? <SpotInspector {...props} /> : <StepInspector {...props} index={index} />}
    </View>
  );
}
