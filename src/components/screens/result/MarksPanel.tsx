import { useMemo } from 'react';
import { View } from 'react-native';
import { describeMark } from '../../../core/foundation/tables';
import { markTitle, usersMarks } from '../../../core/ground/marks';
import { spanInWords } from '../../../core/model/words';
import { selectRun } from '../../../core/store/selectors';
import { Button } from '../../ui/Button';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppSelector } from '../shared/hooks';
import { newMark } from '../shared/MarkSheet';
import type { PanelProps } from './panel';
import { Row, Table } from './Table';

export function MarksPanel({ result, onMark }: PanelProps) {
  const typed = useAppSelector(state => selectRun(state).marks);
  const { job } = result;
  const marks = useMemo(() => usersMarks(job), [job]);

  const renderRow = (index: number) => {
    const mark = marks[index];
    return (
      <Row
        testID={`mark-${index + 1}`}
        title={markTitle(mark)}
        aside={spanInWords(mark)}
        onPress={() => onMark(typed.find(({ id }) => id === mark.markId)!)}
      >
        <Text type="note">{describeMark(result, mark)}</Text>
      </Row>
    );
  };

  const head = (
    <View style={[box.bar, box.stack]}>
      <View style={box.wrap}>
        <Button
          label="Add a Go deeper"
          text="Go deeper"
          icon="add"
          onPress={() => onMark(newMark('deeper'))}
          style={box.grow}
        />
        <Button
          label="Add a Keep clear"
          text="Keep clear"
          icon="add"
          onPress={() => onMark(newMark('keepClear'))}
          style={box.grow}
        />
      </View>
      {marks.length === 0 && <Note>Mark a drain, a tree or an opening, and the steps move to suit it.</Note>}
      {job.deeper.length > 0 && <Note>Digging below a neighbouring foundation needs an engineer.</Note>}
    </View>
  );
  return <Table count={marks.length} renderRow={renderRow} head={head} />;
}
