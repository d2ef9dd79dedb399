import { View } from 'react-native';
import { topsAlong } from '../../../core/foundation/settingOut';
import { digRow } from '../../../core/foundation/tables';
import { formatRecent } from '../../../core/model/dates';
import { formatMetres, type Mm } from '../../../core/model/units';
import { inMetres } from '../../../core/model/words';
import { selectRun } from '../../../core/store/selectors';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppSelector } from '../shared/hooks';
import { useFromResult, useResult, type PanelProps, type RowProps } from './panel';
import { staffFacts, useCollimation } from './staff';
import { Entry, Table } from './Table';

function DigRow({ index, onGoTo }: RowProps) {
  const collimation = useCollimation();
  const result = useResult();
  const segment = result?.segments[index];
  if (!result || !segment) return null;
  const row = digRow(result, index);
  const tops = topsAlong(result, segment);
  const staff = staffFacts(collimation, [
    ['bottom', segment.bottomLevel],
    ...tops.map(({ to, level }): [string, Mm] => [
      tops.length > 1 ? `concrete to ${formatMetres(to)}` : 'concrete',
      level,
    ]),
  ]);
  return (
    <Entry
      testID={`dig-${index + 1}`}
      title={`Ch ${row.from} to ${row.to}`}
      note={row.corners}
      onPress={() => onGoTo(Math.round((segment.startCh + segment.endCh) / 2))}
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

function Head({ onSetUp }: PanelProps) {
  const setup = useAppSelector(state => selectRun(state).staff);
  const collimation = useCollimation();
  return (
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
      <Button label="Set up staff readings" text="Set up" onPress={onSetUp} />
    </View>
  );
}

export const DigPanel = (props: PanelProps) => (
  <Table {...props} count={useFromResult(({ segments }) => segments.length)} Row={DigRow} Head={Head} />
);
