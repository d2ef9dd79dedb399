import { View } from 'react-native';
import { describeMark } from '../../../core/foundation/tables';
import { markTitle } from '../../../core/ground/marks';
import { spanInWords } from '../../../core/model/words';
import { selectRun, selectUsersMarks } from '../../../core/store/selectors';
import { Button } from '../../ui/Button';
import { Note, Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useAppSelector } from '../shared/hooks';
import { newMark } from '../shared/MarkSheet';
import { useFromResult, type PanelProps, type RowProps } from './panel';
import { Entry, Table } from './Table';

function MarkRow({ index, onMark }: RowProps) {
  const row = useFromResult((result, state) => {
    const mark = selectUsersMarks(state)[index];
    const typed = mark && selectRun(state).marks.find(({ id }) => id === mark.markId);
    return typed && { typed, title: markTitle(mark), span: spanInWords(mark), outcome: describeMark(result, mark) };
  });
  if (!row) return null;
  return (
    <Entry testID={`mark-${index + 1}`} title={row.title} aside={row.span} onPress={() => onMark(row.typed)}>
      <Text type="note">{row.outcome}</Text>
    </Entry>
  );
}

function Head({ onMark }: PanelProps) {
  const hasNone = useAppSelector(state => selectUsersMarks(state).length === 0);
  const goesDeeper = useFromResult(({ job }) => job.deeper.length > 0);
  return (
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
      {hasNone && <Note>Mark a drain, a tree or an opening, and the steps move to suit it.</Note>}
      {goesDeeper && <Note>Digging below a neighbouring foundation needs an engineer.</Note>}
    </View>
  );
}

export const MarksPanel = (props: PanelProps) => (
  <Table {...props} count={useAppSelector(state => selectUsersMarks(state).length)} Row={MarkRow} Head={Head} />
);
