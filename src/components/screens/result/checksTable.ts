import type { Result } from '../../../core/foundation/types';
import { atChainage } from '../../../core/model/words';
import type { TableKind } from './Table';

const failuresFirst = ({ checks }: Result) => [...checks].sort((a, b) => Number(a.passed) - Number(b.passed));

export const checksTable: TableKind = {
  name: 'check',
  count: ({ checks }) => checks.length,
  open(result, index, { onGoTo }) {
    const { chainage } = failuresFirst(result)[index];
    if (chainage !== null) onGoTo(chainage);
  },
  entry(result, index) {
    const { name, passed, finding, chainage, source } = failuresFirst(result)[index];
    return {
      title: name,
      aside: passed ? '✓ Pass' : 'Fail',
      asideTone: passed ? 'ink' : 'danger',
      text: chainage === null ? finding : `${finding}, at ${atChainage(chainage)}`,
      note: source,
    };
  },
};
