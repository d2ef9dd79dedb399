import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../../config/theme';
import { selectResult } from '../../../core/store/selectors';
import { tabChosen, type TabName } from '../../../core/store/view';
import { Busy } from '../../ui/Message';
import { Tabs } from '../../ui/Tabs';
import { useAppDispatch, useAppSelector } from '../shared/hooks';
import { useSolvingStatus } from '../shared/useSolvingStatus';
import { ChecksPanel, WarningsPanel } from './ChecksPanel';
import { CoursesPanel } from './CoursesPanel';
import { DigPanel } from './DigPanel';
import { MarksPanel } from './MarksPanel';
import type { PanelProps } from './panel';
import { StepsPanel } from './StepsPanel';

const PANELS: { value: TabName; label: string; Panel: ComponentType<PanelProps> }[] = [
  { value: 'steps', label: 'Steps', Panel: StepsPanel },
  { value: 'dig', label: 'Dig', Panel: DigPanel },
  { value: 'courses', label: 'Courses', Panel: CoursesPanel },
  { value: 'marks', label: 'Marks', Panel: MarksPanel },
  { value: 'checks', label: 'Checks', Panel: ChecksPanel },
  { value: 'warnings', label: 'Warnings', Panel: WarningsPanel },
];

const styles = StyleSheet.create({ panels: { flexGrow: 1, flexShrink: 20, flexBasis: 2 * TOUCH, overflow: 'hidden' } });

export function Solving() {
  return <Busy text={useSolvingStatus() ?? ''} />;
}

export const Panels = memo(function Panels(props: PanelProps) {
  const dispatch = useAppDispatch();
  const tab = useAppSelector(state => state.view.tab);
  const solved = useAppSelector(state => selectResult(state) !== null);
  const { Panel } = PANELS.find(({ value }) => value === tab)!;
  // The list of warnings is reached from their banner.
  const tabs = PANELS.filter(({ value }) => value !== 'warnings' || value === tab);
  return (
    <View style={styles.panels}>
      <Tabs tabs={tabs} value={tab} onChange={chosen => dispatch(tabChosen(chosen))} />
      {solved ? <Panel {...props} /> : <Solving />}
    </View>
  );
});
