import { memo, useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE } from '../../../config/theme';
import type { RowField } from '../../../core/ground/resolve';
import { isNegative } from '../../../core/model/numbers';
import type { Refusal } from '../../../core/model/reading';
import type { InputMode } from '../../../core/model/records';
import { formatCount, inMetres } from '../../../core/model/words';
import { changeRowMode, flipRowSign, leaveCell, moveToNextCell, typeInCell } from '../../../core/store/actions/points';
import { cellEntered } from '../../../core/store/hand';
import { indexOfRow, selectGround, selectRows } from '../../../core/store/selectors';
import type { State } from '../../../core/store/state';
import { Button, Touch } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Input, SignButton, useFieldState } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { ErrorText, Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/hooks';
import { INPUT_MODES } from '../shared/inputModes';

const styles = StyleSheet.create({
  row: { padding: SPACE.s, gap: SPACE.xs },
  left: { flex: 5 },
  right: { flex: 7 },
  slope: { paddingHorizontal: SPACE.xs, minWidth: 56 },
});

const LEVEL_ONLY = INPUT_MODES.map(option => ({ ...option, disabled: option.value !== 'level' }));

const AFFIXES = { chainage: { before: 'Ch' }, level: { unit: 'm' }, grade: { unit: '%' }, ratio: { before: '1 in' } };
/** In characters at the usual text size. A longer value needs the whole of its field. */
const ROOM_FOR_AFFIX = 7.9;

/** None beside text that carries its own, such as "1 in 40". */
const affixFor = (kind: keyof typeof AFFIXES, text: string, fontScale: number) =>
  /[%a-z:]/i.test(text) || text.length * fontScale > ROOM_FOR_AFFIX ? null : AFFIXES[kind];

function selectRow(state: State, id: string) {
  const ground = selectGround(state);
  const index = indexOfRow(state, id);
  const { chainage, inputValue } = ground.refusals.get(index) ?? {};
  const { cell, summoned } = state.hand;
  return {
    // The list hears of a deletion one render after its rows do.
    row: index < 0 ? null : selectRows(state)[index],
    index,
    level: ground.resolved[index]?.level,
    chainage,
    inputValue,
    inHand: cell?.rowId === id,
    summons: cell?.rowId === id && summoned ? cell : null,
  };
}

function useCell(
  rowId: string,
  field: RowField,
  text: string,
  refusal: Refusal | undefined,
  summons: { field: RowField } | null,
  inHand: boolean,
) {
  const dispatch = useAppDispatch();
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (summons?.field === field) ref.current?.focus();
  }, [summons, field]);
  const cell = { rowId, field };
  return {
    ref,
    numeric: true,
    value: text,
    // Moving between the controls of one row is not yet leaving it.
    state: useFieldState(text, inHand && refusal?.unfinished ? undefined : refusal),
    // On iOS a return key would add a second toolbar above the number pad, and the footer has Next.
    returnKeyType: Platform.OS === 'ios' ? undefined : ('next' as const),
    blurOnSubmit: false,
    onChangeText: (typed: string) => dispatch(typeInCell(cell, typed)),
    onEnter: () => dispatch(cellEntered(cell)),
    onLeave: () => dispatch(leaveCell(cell)),
    onSubmitEditing: () => dispatch(moveToNextCell()),
  };
}

const ModeToggle = memo(function ModeToggle({
  id,
  name,
  mode,
  first,
}: {
  id: string;
  name: string;
  mode: InputMode;
  first: boolean;
}) {
  const dispatch = useAppDispatch();
  return (
    <Choice
      label={`${name} entry mode`}
      options={first ? LEVEL_ONLY : INPUT_MODES}
      value={mode}
      onChange={chosen => dispatch(changeRowMode(id, chosen))}
      style={styles.right}
    />
  );
});

const SignControl = memo(function SignControl({
  id,
  name,
  mode,
  falls,
}: {
  id: string;
  name: string;
  mode: InputMode;
  falls: boolean;
}) {
  const dispatch = useAppDispatch();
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

interface Props {
  id: string;
  onMenu(id: string): void;
}

export const PointRow = memo(function PointRow({ id, onMenu }: Props) {
  const rules = useRules();
  const { fontScale } = useWindowDimensions();
  const select = useCallback((state: State) => selectRow(state, id), [id]);
  const { row, index, level, inHand, summons, ...refusals } = useAppSelector(select, shallowEqual);
  const chainage = useCell(id, 'chainage', row?.chainage ?? '', refusals.chainage, summons, inHand);
  const value = useCell(id, 'inputValue', row?.inputValue ?? '', refusals.inputValue, summons, inHand);
  if (!row) return null;

  const name = `Point ${formatCount(index + 1)}`;
  const title = row.corner ? `${name}, corner` : name;
  const resolved = level === undefined ? '—' : inMetres(level);
  return (
    <View testID={`point-${index + 1}`} style={[styles.row, rules.below, inHand && rules.panel]}>
      <View style={box.row}>
        <View style={styles.left}>
          <Input label={`${name} chainage`} {...affixFor('chainage', row.chainage, fontScale)} {...chainage} />
        </View>
        <ModeToggle id={id} name={name} mode={row.inputMode} first={index === 0} />
      </View>
      <ErrorText>{chainage.state.error}</ErrorText>
      <View style={box.row}>
        <Touch
          aria-label={`${title} ${resolved}: insert, corner or delete`}
          onPress={() => onMenu(id)}
          style={[box.tightRow, styles.left]}
        >
          <Icon name="more" />
          <View style={box.fill}>
            <Note align="right">{title}</Note>
            <Text align="right">{resolved}</Text>
          </View>
        </Touch>
        <View style={[box.row, styles.right]}>
          <SignControl id={id} name={name} mode={row.inputMode} falls={isNegative(row.inputValue)} />
          <Input
            label={`${name} ${row.inputMode}`}
            {...affixFor(row.inputMode, row.inputValue, fontScale)}
            {...value}
            style={box.fill}
          />
        </View>
      </View>
      <ErrorText>{value.state.error}</ErrorText>
    </View>
  );
});
