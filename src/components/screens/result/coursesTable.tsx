import { View } from 'react-native';
import { COURSE } from '../../../config/rules';
import { thicknessOnGauge } from '../../../core/foundation/checks/concreteTop';
import { courseRow, datumName } from '../../../core/foundation/tables';
import { formatMetres } from '../../../core/model/units';
import { inMetres } from '../../../core/model/words';
import { editRun } from '../../../core/store/actions/edit';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppDispatch } from '../shared/hooks';
import { useResult } from './panel';
import type { TableKind } from './Table';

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

export const coursesTable: TableKind = {
  name: 'course',
  Head,
  count: ({ tops }) => tops.length,
  open: ({ tops }, index, { onGoTo }) => onGoTo(Math.round((tops[index].from + tops[index].to) / 2)),
  entry(result, index) {
    const row = courseRow(result, index);
    return {
      title: `Ch ${row.from} to ${row.to}`,
      aside: row.blockwork,
      facts: [
        { name: 'Top of concrete', value: row.level },
        { name: `Courses ${row.side}`, value: row.courses },
      ],
      staff: [['concrete', result.tops[index].level]],
      note: row.corners,
    };
  },
};
