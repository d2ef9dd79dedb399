import { View } from 'react-native';
import { summaryRows } from '../../../core/foundation/tables';
import { Facts } from '../../ui/Facts';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useResult } from './panel';

const MAIN_FIGURES = 4;

export function Summary() {
  const result = useResult();
  if (!result) return null;
  const rows = summaryRows(result);
  const details = rows.slice(MAIN_FIGURES).map(([name, value]) => `${name} ${value}`.replace(/ /g, '\u00a0'));
  return (
    <View testID="summary" style={[box.bar, box.stack]}>
      <Facts facts={rows.slice(0, MAIN_FIGURES).map(([name, value]) => ({ name, value }))} width={84} />
      <Note>{details.join(' · ')}</Note>
    </View>
  );
}
