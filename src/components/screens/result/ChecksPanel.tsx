import { atChainage } from '../../../core/model/words';
import { Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useFromResult, type PanelProps, type RowProps } from './panel';
import { Entry, Table } from './Table';
import { WarningLine } from './WarningBanner';

/** Failures come first. */
function CheckRow({ index, onGoTo }: RowProps) {
  const check = useFromResult(({ checks }) => [...checks].sort((a, b) => Number(a.passed) - Number(b.passed))[index]);
  if (!check) return null;
  const { id, name, passed, finding, chainage, source } = check;
  return (
    <Entry
      testID={`check-${id}`}
      title={name}
      aside={passed ? '✓ Pass' : 'Fail'}
      asideTone={passed ? 'ink' : 'danger'}
      note={source}
      onPress={() => chainage !== null && onGoTo(chainage)}
    >
      <Text type="note">{chainage === null ? finding : `${finding}, at ${atChainage(chainage)}`}</Text>
    </Entry>
  );
}

export const ChecksPanel = (props: PanelProps) => (
  <Table {...props} count={useFromResult(({ checks }) => checks.length)} Row={CheckRow} />
);

export function WarningsPanel(props: PanelProps) {
  const count = useFromResult(({ warnings }) => warnings.length);
  return count ? <Table {...props} count={count} Row={WarningLine} /> : <Text style={box.padded}>No warnings.</Text>;
}
