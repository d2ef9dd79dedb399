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
import type { PanelProps } from './panel';
import { staffFacts, useCollimation } from './staff';
import { StaffSheet } from './StaffSheet';
import { Row, Table } from './Table';

export function DigPanel({ result, onGoTo }: PanelProps) {
  const setup = useAppSelector(state => selectRun(state).staff);
  const collimation = useCollimation();
  const [settingUp, setSettingUp] = useState(false);

  const renderRow = (index: number) => {
    const { startCh, endCh, bottomLevel, topLevel } = result.segments[index];
    const { from, to, bottom, startDepth, endDepth, corners } = digRow(result, index);
    const staff = staffFacts(collimation, bottomLevel, topLevel);
    return (
      <Row
        testID={`dig-${index + 1}`}
        title={`Ch ${from} to ${to}`}
        note={corners}
        onPress={() => onGoTo(Math.round((startCh + endCh) / 2))}
      >
        <Facts
          facts={[
            { name: 'Bottom', value: bottom },
            { name: 'Depth at start', value: startDepth },
            { name: 'Depth at end', value: endDepth },
          ]}
        />
        {staff.length > 0 && <Facts facts={staff} />}
      </Row>
    );
  };

  const head = (
    <View style={[box.row, box.bar]}>
      <View style={box.fill}>
        {setup && collimation !== null ? (
          <>
            <Text type="strong">Collimation {inMetres(collimation)}</Text>
            <Note>Entered {formatRecent(setup.enteredAt)}. Set up again if the laser has moved.</Note>
          </>
        ) : (
          <Note>Set up the level or laser to get staff readings.</Note>
        )}
      </View>
      <Button label="Set up staff readings" text="Set up" onPress={() => setSettingUp(true)} />
    </View>
  );
  return (
    <>
      <Table count={result.segments.length} renderRow={renderRow} head={head} />
      {settingUp && <StaffSheet setup={setup} onClose={() => setSettingUp(false)} />}
    </>
  );
}
