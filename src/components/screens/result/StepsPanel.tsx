import { stepIndexAt } from '../../../core/foundation/lookup';
import { overlapWorking } from '../../../core/foundation/overlap';
import { stepRow } from '../../../core/foundation/tables';
import { Facts } from '../../ui/Facts';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { LayoutChooser } from './LayoutChooser';
import type { PanelProps } from './panel';
import { Summary } from './Summary';
import { Row, Table } from './Table';

export function StepsPanel({ result, selection, onGoTo }: PanelProps) {
  const { steps, job } = result;
  const selected = selection?.kind === 'step' ? stepIndexAt(steps, selection.chainage) : -1;

  const renderRow = (index: number) => {
    const row = stepRow(result, index);
    return (
      <Row
        testID={`step-${row.number}`}
        title={
          <>
            <Note>
              {row.number} · {row.safeSide}
            </Note>{' '}
            Ch {row.chainage}
          </>
        }
        aside={`${row.direction === 'down' ? '↓' : '↑'} ${row.direction} ${row.height}`}
        note={row.corner}
        selected={index === selected}
        onPress={() => onGoTo(steps[index].chainage, 'step')}
      >
        <Facts
          facts={[
            { name: 'Trench bottom', value: `${row.before} → ${row.after}`, double: true },
            { name: 'Overlap', value: row.overlap },
            { name: 'Shutter', value: row.shutter },
          ]}
          width={66}
        />
        {index === selected && <Note tone="ink">{overlapWorking(steps[index].height, job.thickness)}</Note>}
      </Row>
    );
  };

  const head = (
    <>
      <LayoutChooser />
      <Summary result={result} />
      {steps.length === 0 && <Text style={box.bar}>No steps: the trench is level.</Text>}
    </>
  );
  return <Table count={steps.length} renderRow={renderRow} head={head} shown={selected} />;
}
