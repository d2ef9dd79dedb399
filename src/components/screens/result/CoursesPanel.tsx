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
import type { PanelProps } from './panel';
import { Row, Table } from './Table';

export function CoursesPanel({ result, onGoTo }: PanelProps) {
  const dispatch = useAppDispatch();
  const { job, tops, warnings } = result;
  const offGauge = warnings.find(warning => warning.cause === 'gauge');
  const onGauge = thicknessOnGauge(job.thickness);

  const renderRow = (index: number) => {
    const { from, to, level, courses, side, blockwork, corners } = courseRow(result, index);
    return (
      <Row
        testID={`course-${index + 1}`}
        title={`Ch ${from} to ${to}`}
        aside={blockwork}
        note={corners}
        onPress={() => onGoTo(Math.round((tops[index].from + tops[index].to) / 2))}
      >
        <Facts
          facts={[
            { name: 'Top of concrete', value: level },
            { name: `Courses ${side}`, value: courses },
          ]}
        />
      </Row>
    );
  };

  const head = (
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
  return <Table count={tops.length} renderRow={renderRow} head={head} />;
}
