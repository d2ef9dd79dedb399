import { View } from 'react-native';
import { COURSE } from '../../../config/rules';
import { thicknessOnGauge } from '../../../core/foundation/checks/concreteTop';
import { courseRow, datumName } from '../../../core/foundation/tables';
import { formatMetres } from '../../../core/model/units';
import { inMetres } from '../../../core/model/words';
import { editRun } from '../../../core/store/actions/edit';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppDispatch } from '../shared/hooks';
import { useFromResult, useResult, type PanelProps, type RowProps } from './panel';
import { staffFacts, useCollimation } from './staff';
import { Entry, Table } from './Table';

function CourseRow({ index, onGoTo }: RowProps) {
  const collimation = useCollimation();
  const row = useFromResult(result => {
    const top = result.tops[index];
    return top && { ...courseRow(result, index), top: top.level, middle: Math.round((top.from + top.to) / 2) };
  });
  if (!row) return null;
  return (
    <Entry
      testID={`course-${index + 1}`}
      title={`Ch ${row.from} to ${row.to}`}
      aside={row.blockwork}
      note={row.corners}
      onPress={() => onGoTo(row.middle)}
    >
      <Facts
        facts={[
          { name: 'Top of concrete', value: row.level },
          { name: `Courses ${row.side}`, value: row.courses },
          ...staffFacts(collimation, [['concrete', row.top]]),
        ]}
      />
    </Entry>
  );
}

function Head() {
  const dispatch = useAppDispatch();
  const result = useResult();
  if (!result) return null;
  const { job, tops, warnings } = result;
  const offGauge = warnings.find(warning => warning.cause === 'gauge');
  const onGauge = thicknessOnGauge(job.thickness);
  return (
    <View style={[box.bar, box.stack]}>
      <Note>
        Shutter to shutter, in {COURSE} mm courses to the {datumName(job)} at {inMetres(job.datum)}. A block is three
        courses.
      </Note>
      {tops[0].level > job.datum && job.datumMode === 'site' && (
        <Note>The datum is below the concrete. To count courses up the wall, make the DPC level the datum.</Note>
      )}
      {offGauge && <Note tone="caution">{offGauge.text}.</Note>}
      {offGauge && (
        <Button
          label={`Use a thickness of ${inMetres(onGauge)}`}
          onPress={() => dispatch(editRun({ thickness: formatMetres(onGauge) }))}
        />
      )}
    </View>
  );
}

export const CoursesPanel = (props: PanelProps) => (
  <Table {...props} count={useFromResult(({ tops }) => tops.length)} Row={CourseRow} Head={Head} />
);
