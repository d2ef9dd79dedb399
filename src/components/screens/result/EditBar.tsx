import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../config/limits';
import { COURSE } from '../../../config/rules';
import { SPACE } from '../../../config/theme';
import { hasEdits } from '../../../core/foundation/calculate';
import { describeChange } from '../../../core/foundation/tables';
import type { Result } from '../../../core/foundation/types';
import { formatMetres } from '../../../core/model/units';
import { countOf, signed } from '../../../core/model/words';
import { nudge, resetToOptimal } from '../../../core/store/actions/layout';
import { redo, undo } from '../../../core/store/draft';
import { selectCanRedo, selectCanUndo, selectEdits } from '../../../core/store/selectors';
import type { Thunk } from '../../../core/store/state';
import { Button, Touch } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/hooks';

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs },
  offset: { flex: 1.4, alignItems: 'center' },
  effect: { paddingLeft: SPACE.m },
  words: { flex: 1, paddingVertical: SPACE.xs },
});

const ACTIONS = {
  down: { label: 'Nudge down', text: 'Down', act: nudge(-1) },
  up: { label: 'Nudge up', text: 'Up', act: nudge(1) },
  undo: { label: 'Undo', text: 'Undo', act: dispatch => dispatch(undo()) },
  redo: { label: 'Redo', text: 'Redo', act: dispatch => dispatch(redo()) },
} satisfies Partial<Record<IconName, { label: string; text: string; act: Thunk }>>;

const Tool = memo(function Tool({ name, enabled }: { name: keyof typeof ACTIONS; enabled: boolean }) {
  const dispatch = useAppDispatch();
  const { label, text, act } = ACTIONS[name];
  return (
    <Touch aria-label={label} disabled={!enabled} onPress={() => dispatch(act as Thunk)} style={styles.tool}>
      <Icon name={name} />
      <Text type="label" tone="accent">
        {text}
      </Text>
    </Touch>
  );
});

/** What the last edit did, once its result is in. */
function useEffectOfEdit(result: Result | null): string | null {
  const [last, setLast] = useState({ result, effect: null as string | null });
  if (result && result !== last.result) setLast({ result, effect: last.result && describeChange(last.result, result) });
  return result ? last.effect : null;
}

export function EditBar({ result }: { result: Result | null }) {
  const dispatch = useAppDispatch();
  const rules = useRules();
  const edits = useAppSelector(selectEdits);
  const effect = useEffectOfEdit(result);
  const { nudgeOffset, removedStepIds } = edits;
  const offset = nudgeOffset === 0 ? '0' : signed(formatMetres(nudgeOffset * COURSE));
  const removed = removedStepIds.length > 0 ? `${countOf(removedStepIds.length, 'step')} removed` : 'Nudged';
  return (
    <>
      {(effect !== null || hasEdits(edits)) && (
        <View style={[box.tightRow, styles.effect, rules.panel]}>
          <Note role="status" tone="ink" style={styles.words}>
            {effect ?? removed}
          </Note>
          {hasEdits(edits) && (
            <Button label="Reset to optimal" kind="plain" onPress={() => dispatch(resetToOptimal())} />
          )}
        </View>
      )}
      <View style={box.tightRow}>
        <Tool name="down" enabled={nudgeOffset > -LIMITS.nudge} />
        <View testID="nudge" style={styles.offset}>
          <Text type="strong">{offset}</Text>
          <Note numberOfLines={1}>{nudgeOffset === 0 ? 'nudge' : countOf(Math.abs(nudgeOffset), 'course')}</Note>
        </View>
        <Tool name="up" enabled={nudgeOffset < LIMITS.nudge} />
        <Tool name="undo" enabled={useAppSelector(selectCanUndo)} />
        <Tool name="redo" enabled={useAppSelector(selectCanRedo)} />
      </View>
    </>
  );
}
