import { View } from 'react-native';
import { summaryRows } from '../../../core/foundation/tables';
import { Facts } from '../../ui/Facts';
import { Blank, stencil } from '../../ui/Stencil';
import { Note } from '../../ui/Text';
import { box } from '../../ui/theme';
import { useResult } from './panel';

const MAIN_FIGURES = 4;

const Frame = stencil(() => (
  <View testID="summary" style={[box.bar, box.stack]}>
    <Blank number={0} />
    <Note>
      <Blank number={1} />
    </Note>
  </View>
));

export function Summary() {
  const result = useResult();
  if (!result) return null;
  const rows = summaryRows(result);
  const details = rows.slice(MAIN_FIGURES).map(([name, value]) => `${name} ${value}`.replace(/ /g, '\u00a0'));
  const facts = rows.slice(0, MAIN_FIGURES).map(([name, value]) => ({ name, value }));
  return <Frame fillings={[<Facts facts={facts} width={84} />, details.join(' · ')]} />;
}
