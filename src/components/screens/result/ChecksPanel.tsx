import { atChainage } from '../../../core/model/words';
import { Text } from '../../ui/Text';
import { box } from '../../ui/theme';
import type { PanelProps } from './panel';
import { Row, Table } from './Table';
import { WarningLine } from './WarningBanner';

/** Failures come first. */
export function ChecksPanel({ result, onGoTo }: PanelProps) {
  const checks = [...result.checks].sort((a, b) => Number(a.passed) - Number(b.passed));

  const renderRow = (index: number) => {
    const { id, name, passed, finding, chainage, source } = checks[index];
    return (
      <Row
        testID={`check-${id}`}
        title={name}
        aside={
          <Text type="strong" tone={passed ? 'ink' : 'danger'}>
            {passed ? '✓ Pass' : 'Fail'}
          </Text>
        }
        note={source}
        onPress={() => chainage !== null && onGoTo(chainage)}
      >
        <Text type="note">{chainage === null ? finding : `${finding}, at ${atChainage(chainage)}`}</Text>
      </Row>
    );
  };
  return <Table count={checks.length} renderRow={renderRow} />;
}

export function WarningsPanel({ result, onGoTo }: PanelProps) {
  const renderRow = (index: number) => <WarningLine result={result} warning={result.warnings[index]} onGoTo={onGoTo} />;
  const head = result.warnings.length === 0 ? <Text style={box.padded}>No warnings.</Text> : undefined;
  return <Table count={result.warnings.length} renderRow={renderRow} head={head} />;
}
