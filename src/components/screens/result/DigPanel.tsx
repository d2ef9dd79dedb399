import { useState } from 'react';
import { View } from 'react-native';
import { digRow } from '../../../core/foundation/tables';
import { formatRecent } from '../../../core/model/dates';
import { inMetres } from '../../../core/model/words';
import { selectRun } from '../../../core/store/selectors';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppSelector } from '../shared/hooks';
import { useFromResult, type PanelProps, type RowProps } from './panel';
import { staffFacts, useCollimation } from './staff';
import { StaffSheet } from './StaffSheet';
import { Entry, Table } from './Table';

function DigRow({ index, onGoTo }: RowProps) {
  const collimation = useCollimation();
  const row = useFromResult(
    result => result.segments[index] && { ...result.segments[index], ...digRow(result, index) },
  );
  if (!row) return null;
  const staff = staffFacts(collimation, row.bottomLevel, row.topLevel);
  return (
    <Entry
      testID={`dig-${index + 1}`}
      title={`Ch ${row.from} to ${row.to}`}
      note={row.corners}
      onPress={() => onGoTo(Math.round((row.startCh + row.endCh) / 2))}
    >
      <Facts
        facts={[
          { name: 'Bottom', value: row.bottom },
          { name: 'Depth at start', value: row.startDepth },
          { name: 'Depth at end', value: row.endDepth },
        ]}
      />
      {staff.length > 0 && <Facts facts={staff} />}
    </Entry>
  );
}

function Head() {
  const setup = useAppSelector(state => selectRun(state).staff);
  const collimation = useCollimation();
  const [settingUp, setSettingUp] = useState(false);
  return (
    <View style={[box.row, box.bar]}>
      <View style={box.fill}>
        {setup && collimation !== null ? (
          <>
            <Text type="strong">Collimation {inMetres(collimation)}</Text>
            <Note>Entered {formatRecent(setup.enteredAt)}. Set up again if the laser has moved.</Note>
<Note>Over an overlap, concrete takes the upper length’s reading.</Note>
          </>
        ) : (
          <Note>Set up the level or laser to get staff readings.</Note>
        )}
      </View>
      <Button label="Set up staff readings" text="Set up" onPress={() => setSettingUp(true)} />
      {settingUp && <StaffSheet setup={setup} onClose={() => setSettingUp(false)} />}
    </View>
  );
}

export const DigPanel = (props: PanelProps) => (
  <Table {...props} count={useFromResult(({ segments }) => segments.length)} Row={DigRow} Head={Head} />
);
