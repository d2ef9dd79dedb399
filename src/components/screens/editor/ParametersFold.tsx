import { useState } from 'react';
import { View } from 'react-native';
import { LAYOUT_KINDS, LAYOUTS } from '../../../config/rules';
import { summariseParameters, type ParameterName } from '../../../core/ground/parameters';
import { editRun } from '../../../core/store/actions/edit';
import { chooseDatumMode, chooseLayout } from '../../../core/store/actions/layout';
import { fieldLeft, handEmptied } from '../../../core/store/hand';
import { selectRun } from '../../../core/store/selectors';
import { Button, Touch } from '../../ui/Button';
import { LabelledChoice } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/hooks';
import { ParameterFields } from '../shared/ParameterFields';
import { RenameSheet } from '../shared/RenameSheet';

export interface Fold {
  open: boolean;
  summoned?: ParameterName;
  /** Changes with each summons, so that the same field can be summoned twice. */
  visit?: number;
}

export const summon =
  (name: ParameterName) =>
  (last: Fold): Fold => ({ open: true, summoned: name, visit: (last.visit ?? 0) + 1 });

const DATUM_MODES = [
  { value: 'site', label: 'Site datum' },
  { value: 'ffl', label: 'Adjacent FFL' },
] as const;

const LAYOUT_OPTIONS = LAYOUT_KINDS.map(kind => ({ value: kind, label: LAYOUTS[kind].name }));

function RunParameters({ summoned, onNewDatum }: { summoned?: ParameterName; onNewDatum(): void }) {
  const dispatch = useAppDispatch();
  const run = useAppSelector(selectRun);
  const [renaming, setRenaming] = useState(false);
  return (
    <View style={box.form}>
      <LabelledChoice
        label="Course to"
        options={DATUM_MODES}
        value={run.datumMode}
        onChange={mode => dispatch(chooseDatumMode(mode)) && onNewDatum()}
      />
      <ParameterFields
        parameters={run}
        layout={run.layout}
        datumLabel={run.datumMode === 'ffl' ? 'Finished floor level' : 'Datum level'}
        summoned={summoned}
        onChange={(name, text, typing) => dispatch(editRun({ [name]: text }, typing ? name : undefined))}
        onLeave={() => dispatch(fieldLeft())}
      />
      <LabelledChoice
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={run.layout}
        onChange={kind => dispatch(chooseLayout(kind))}
      />
      <Button label="Rename run" icon="rename" onPress={() => setRenaming(true)} />
      {renaming && (
        <RenameSheet
          name={run.name}
          onRename={name => dispatch(editRun({ name }))}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}

export function ParametersFold({ fold, onFold }: { fold: Fold; onFold(fold: Fold): void }) {
  const dispatch = useAppDispatch();
  const rules = useRules();
  const summary = useAppSelector(state => summariseParameters(selectRun(state)));
  const toggle = () => {
    dispatch(handEmptied());
    onFold({ open: !fold.open });
  };
  return (
    <View style={rules.below}>
      <Touch aria-expanded={fold.open} onPress={toggle} style={[box.row, box.bar, rules.panel]}>
        <View style={box.fill}>
          <Text type="label">Parameters</Text>
          <Note numberOfLines={1}>{summary}</Note>
        </View>
        <Icon name={fold.open ? 'fold' : 'unfold'} />
      </Touch>
      {fold.open && (
        <RunParameters
          key={fold.visit}
          summoned={fold.summoned}
          onNewDatum={() => onFold(summon('datumLevel')(fold))}
        />
      )}
    </View>
  );
}
