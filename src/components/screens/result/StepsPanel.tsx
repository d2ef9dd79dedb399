import { overlapWorking } from '../../../core/foundation/overlap';
import { stepRow } from '../../../core/foundation/tables';
import { selectSelectedStep } from '../../../core/store/selectors';
import { Facts } from '../../ui/Facts';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppSelector } from '../shared/hooks';
import { LayoutChooser } from './LayoutChooser';
import { useFromResult, type PanelProps, type RowProps } from './panel';
import { Summary } from './Summary';
import { Entry, Table } from './Table';

function StepRow({ index, onGoTo }: RowProps) {
  const row = useFromResult((result, state) => {
    const step = result.steps[index];
    const isSelected = selectSelectedStep(state) === index;
    return (
      step && {
        ...stepRow(result, index),
        at: step.chainage,
        working: isSelected && overlapWorking(step.height, result.job.thickness),
      }
    );
  });
  if (!row) return null;
  return (
    <Entry
      testID={`step-${row.number}`}
      lead={`${row.number} · ${row.safeSide}`}
      title={`Ch ${row.chainage}`}
      aside={`${row.direction === 'down' ? '↓' : '↑'} ${row.direction} ${row.height}`}
      note={row.corner}
      selected={row.working !== false}
      onPress={() => onGoTo(row.at, 'step')}
    >
      <Facts
        facts={[
          { name: 'Trench bottom', value: `${row.before} → ${row.after}`, double: true },
          { name: 'Overlap', value: row.overlap },
          { name: 'Shutter', value: row.shutter },
        ]}
        width={66}
      />
      {row.working && <Note tone="ink">{row.working}</Note>}
    </Entry>
  );
}

function Head() {
  const isLevel = useFromResult(({ steps }) => steps.length === 0);
  return (
    <>
      <LayoutChooser />
      <Summary />
      {isLevel && <Text style={box.bar}>No steps: the trench is level.</Text>}
    </>
  );
}

export function StepsPanel(props: PanelProps) {
  const count = useFromResult(({ steps }) => steps.length);
  return <Table {...props} count={count} Row={StepRow} Head={Head} shown={useAppSelector(selectSelectedStep)} />;
}
