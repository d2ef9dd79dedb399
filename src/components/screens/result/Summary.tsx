import { View } from 'react-native';
import { summaryRows } from '../../../core/foundation/tables';
import type { Result } from '../../../core/foundation/types';
import { Facts } from '../../ui/Facts';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';

const MAIN_FIGURES = 4;

export function Summary({ result }: { result: Result }) {
  const rows = summaryRows(result);
  const details = rows.slice(MAIN_FIGURES).map(([name, value]) => `${name} ${value}`.replaceAll(' ', '\u00a0'));
  return (
    <View testID="summary" style={[box.bar, box.stack]}>
      <Facts facts={rows.slice(0, MAIN_FIGURES).map(([name, value]) => ({ name, value }))} width={84} />
      <Note>{details.join(' · ')}</Note>
    </View>
  );
}
