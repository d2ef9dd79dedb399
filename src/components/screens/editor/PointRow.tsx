import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE } from '../../../config/theme';
import { isNegative } from '../../../core/model/numbers';
import type { InputMode } from '../../../core/model/records';
import { formatCount, inMetres } from '../../../core/model/words';
import { changeRowMode, flipRowSign } from '../../../core/store/actions/points';
import { indexOfRow, selectGround, selectRows } from '../../../core/store/selectors';
import type { State } from '../../../core/store/state';
import { Button, Touch } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { SignButton } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/hooks';
import { INPUT_MODES } from '../shared/inputModes';
import { columns, PointLine } from './PointLine';

const styles = StyleSheet.create({
  row: { padding: SPACE.s, gap: SPACE.xs },
  slope: { paddingHorizontal: SPACE.xs, minWidth: 56 },
});

const LEVEL_ONLY = INPUT_MODES.map(option => ({ ...option, disabled: option.value !== 'level' }));

interface PartProps {
  id: string;
  name: string;
  mode: InputMode;
}

const ModeToggle = memo(function ModeToggle({ id, name, mode, first }: PartProps & { first: boolean }) {
  const dispatch = useAppDispatch();
  return (
    <Choice
      label={`${name} entry mode`}
      options={first ? LEVEL_ONLY : INPUT_MODES}
      value={mode}
      onChange={chosen => dispatch(changeRowMode(id, chosen))}
      style={columns.right}
    />
  );
});

const SignControl = memo(function SignControl({ id, name, mode }: PartProps) {
  const dispatch = useAppDispatch();
  const falls = useAppSelector(state => isNegative(selectRows(state)[indexOfRow(state, id)]?.inputValue ?? ''));
  const flip = () => dispatch(flipRowSign(id));
  if (mode === 'level') return <SignButton label={`${name} level`} onPress={flip} />;
  const [is, other] = falls ? ['Fall', 'Rise'] : ['Rise', 'Fall'];
  return (
    <Button
      label={`${is} to ${name.toLowerCase()}. Change to ${other}`}
      text={is}
      onPress={flip}
      style={styles.slope}
    />
  );
});

function ResolvedLevel({ id }: { id: string }) {
  const level = useAppSelector(state => selectGround(state).resolved[indexOfRow(state, id)]?.level);
  return <Text align="right">{level === undefined ? '—' : inMetres(level)}</Text>;
}

/** Leaves out the text and the level, so that a keystroke redraws only its own field. */
function selectRow(state: State, id: string) {
  const index = indexOfRow(state, id);
  const row = selectRows(state)[index];
  return row && { index, mode: row.inputMode, corner: row.corner, inHand: state.hand.cell?.rowId === id };
}

export const PointRow = memo(function PointRow({ id, onMenu }: { id: string; onMenu(id: string): void }) {
  const rules = useRules();
  const row = useAppSelector(state => selectRow(state, id), shallowEqual);
  if (!row) return null;

  const name = `Point ${formatCount(row.index + 1)}`;
  const part = { id, name, mode: row.mode };
  const menuButton = (
    <Touch
      accessibilityHint="Insert, tick as a corner, or delete"
      onPress={() => onMenu(id)}
      style={[box.tightRow, columns.left]}
    >
      <Icon name="more" />
      <View style={box.fill}>
        <Note align="right">{row.corner ? `${name}, corner` : name}</Note>
        <ResolvedLevel id={id} />
      </View>
    </Touch>
  );
  return (
    <View testID={`point-${row.index + 1}`} style={[styles.row, rules.below, row.inHand && rules.panel]}>
      <PointLine rowId={id} name={name} holds="chainage" beside={<ModeToggle {...part} first={row.index === 0} />} />
      <PointLine rowId={id} name={name} holds={row.mode} beside={menuButton} sign={<SignControl {...part} />} />
    </View>
  );
});
