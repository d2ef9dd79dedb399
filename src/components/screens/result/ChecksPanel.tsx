import { atChainage } from '../../../core/model/words';
import { Text } from '../../ui/Text';
import type { PanelProps } from './panel';
import { Row, Table } from './Table';
import { WarningLine } from './WarningBanner';

/** The checks, failures first, and then every warning. */
export function ChecksPanel({ result, onGoTo }: PanelProps) {
  const checks = [...result.checks].sort((a, b) => Number(a.passed) - Number(b.passed));
  const { warnings } = result;

  const renderRow = (index: number) => {
    const warning = warnings[index - checks.length];
    if (warning) return <WarningLine result={result} warning={warning} onGoTo={onGoTo} />;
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
  return <Table count={checks.length + warnings.length} renderRow={renderRow} />;
}
