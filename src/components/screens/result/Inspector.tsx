import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import { stepId } from '../../../core/foundation/edits';
import { spotAt } from '../../../core/foundation/settingOut';
import { stepRow } from '../../../core/foundation/tables';
import type { Mark } from '../../../core/model/records';
import { formatMetres } from '../../../core/model/units';
import { atChainage } from '../../../core/model/words';
import { removeStep } from '../../../core/store/actions/layout';
import { selectSelectedStep, selectSelection } from '../../../core/store/selectors';
import { selected } from '../../../core/store/view';
import { Button, IconButton } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Menu } from '../../ui/Sheet';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch } from '../shared/hooks';
import { newMark } from '../shared/MarkSheet';
import { useFromResult } from './panel';
import { staffFacts, useCollimation } from './staff';

const styles = StyleSheet.create({
  title: { paddingLeft: SPACE.m },
  facts: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs },
});

interface Props {
  /** All on one line, beside the chart's tools. */
  slim?: boolean;
  onMark(mark: Mark): void;
}

const ClearButton = memo(function ClearButton() {
  const dispatch = useAppDispatch();
  return <IconButton icon="close" label="Clear the selection" onPress={() => dispatch(selected(null))} />;
});

function StepInspector() {
  const dispatch = useAppDispatch();
  const row = useFromResult((result, state) => {
    const index = selectSelectedStep(state);
    return result.steps[index] && { ...stepRow(result, index), id: stepId(result.steps[index].chainage) };
  });
  if (!row) return null;
  const remove = () => {
    dispatch(selected(null));
    dispatch(removeStep(row.id));
  };
  return (
    <View style={[box.tightRow, styles.title]}>
      <View style={box.fill}>
        <Text type="label">{`Ch ${row.chainage}`}</Text>
        <Note>{`Step ${row.number}, ${row.direction} ${row.height}`}</Note>
      </View>
      <Button label="Remove step" kind="plain" onPress={remove} />
      <ClearButton />
    </View>
  );
}

function SpotInspector({ slim, onMark }: Props) {
  const collimation = useCollimation();
  const [marking, setMarking] = useState(false);
  const spot = useFromResult((result, state) => spotAt(result, selectSelection(state)?.chainage ?? -1));
  if (!spot) return null;
  const facts = [
    { name: 'Ground', value: formatMetres(spot.ground) },
    { name: 'Bottom', value: formatMetres(spot.bottom) },
    { name: 'Dig', value: formatMetres(spot.depth) },
    { name: 'Concrete', value: formatMetres(spot.top) },
  ];
  const staff = staffFacts(collimation, [
    ['bottom', spot.bottom],
    ['concrete', spot.top],
  ]);
  const markHere = (kind: Mark['kind']) => () => onMark(newMark(kind, formatMetres(spot.chainage)));
  return (
    <>
      {!slim && (
        <View style={[box.tightRow, styles.title]}>
          <Text type="strong" style={box.fill}>
            {atChainage(spot.chainage)}
          </Text>
          <Button label="Mark here" kind="plain" onPress={() => setMarking(true)} />
          <ClearButton />
        </View>
      )}
      <ScrollView style={box.shrink} contentContainerStyle={styles.facts}>
        <Facts width={62} facts={slim ? [{ name: 'Chainage', value: formatMetres(spot.chainage) }, ...facts] : facts} />
        {staff.length > 0 && <Facts facts={staff} />}
      </ScrollView>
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
  const kind = useFromResult((_, state) => selectSelection(state) && (selectSelectedStep(state) < 0 ? 'spot' : 'step'));
  if (!kind) return null;
  return (
    <View testID="inspector" style={[box.shrink, rules.selected, !props.slim && rules.above]}>
      {kind === 'spot' ? <SpotInspector {...props} /> : <StepInspector />}
    </View>
  );
}
