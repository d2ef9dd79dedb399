import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import type { Selection } from '../../../core/drawing/selection';
import type { Mark } from '../../../core/model/records';
import type { Mm } from '../../../core/model/units';
import { permit } from '../../../core/store/actions/account';
import { selectJob, selectResult } from '../../../core/store/selectors';
import { Chart, type ChartControls } from '../../chart/Chart';
import { Button, IconButton } from '../../ui/Button';
import { Busy } from '../../ui/Message';
import { Tabs } from '../../ui/Tabs';
import { box } from '../../ui/theme';
import { useRoutes, type ScreenProps } from '../routes';
import { useAppDispatch, useAppSelector } from '../shared/hooks';
import { MarkSheet } from '../shared/MarkSheet';
import { BackButton, Header, Screen } from '../shared/Screen';
import { useRunHeading } from '../shared/useRunHeading';
import { useSolvingStatus } from '../shared/useSolvingStatus';
import { ChartTools } from './ChartTools';
import { EditBar } from './EditBar';
import { Inspector } from './Inspector';
import { TABS, type TabName } from './tabs';
import { WarningBanner } from './WarningBanner';

const CHART_SHARE = 0.36;
/** A screen on its side and lower than this shows the chart alone. */
const LOW_SCREEN = 600;

const ALL_TABS = Object.entries(TABS).map(([value, { label }]) => ({ value: value as TabName, label }));
/** The list of warnings is reached from their banner. */
const USUAL_TABS = ALL_TABS.filter(({ value }) => value !== 'warnings');

function ResultHeader() {
  const dispatch = useAppDispatch();
  const navigation = useRoutes();
  const report = () => dispatch(permit({ feature: 'report' })) && navigation.navigate('Report');
  return (
    <Header {...useRunHeading()}>
      <IconButton icon="edit" label="Edit run" onPress={() => navigation.popTo('Editor')} />
      <Button label="Report" kind="plain" onPress={report} />
    </Header>
  );
}

function Solving() {
  return <Busy text={useSolvingStatus() ?? ''} />;
}

export function ResultScreen({ navigation }: ScreenProps<'Result'>) {
  const job = useAppSelector(selectJob);
  const result = useAppSelector(selectResult);
  const chart = useRef<ChartControls>(null);
  const [tab, setTab] = useState<TabName>('steps');
  const [selection, setSelection] = useState<Selection | null>(null);
  const [mark, setMark] = useState<Mark | null>(null);
  const { width, height } = useWindowDimensions();
  const chartOnly = width > height && height < LOW_SCREEN;

  // Undo can reach back to input that cannot be calculated.
  useEffect(() => {
    if (!job && navigation.isFocused()) navigation.popTo('Editor');
  }, [job, navigation]);

  const select = useCallback((next: Selection | null) => {
    setSelection(next);
    if (next?.kind === 'step') setTab('steps');
  }, []);
  const goTo = useCallback(
    (chainage: Mm, kind: Selection['kind'] = 'spot') => {
      select({ kind, chainage });
      chart.current?.show(chainage);
    },
    [select],
  );
  if (!job) return null;

  const { Panel } = TABS[tab];
  const inspector = result && selection && (
    <Inspector
      result={result}
      selection={selection}
      slim={chartOnly}
      onMark={setMark}
      onClose={() => setSelection(null)}
    />
  );
  return (
    <Screen header={!chartOnly && <ResultHeader />} footer={!chartOnly && <EditBar result={result} />}>
      <Chart
        controls={chart}
        points={job.points}
        result={result}
        selection={selection}
        onSelect={select}
        style={[{ marginTop: SPACE.xs, marginRight: SPACE.s }, chartOnly ? box.fill : { height: height * CHART_SHARE }]}
      />
      <View style={box.tightRow}>
        {chartOnly && <BackButton />}
        <ChartTools
          fills={!chartOnly}
          job={job}
          steps={result?.steps}
          selection={selection}
          chart={chart}
          onGoTo={goTo}
        />
        {chartOnly && (
          <View style={box.fill}>
            {inspector ?? (result ? <WarningBanner result={result} onGoTo={goTo} /> : <Solving />)}
          </View>
        )}
      </View>
      {!chartOnly && (
        <>
          {result && <WarningBanner result={result} onGoTo={goTo} onShowAll={() => setTab('warnings')} />}
          <Tabs tabs={tab === 'warnings' ? ALL_TABS : USUAL_TABS} value={tab} onChange={setTab} />
          <View style={box.fill}>
            {result ? <Panel result={result} selection={selection} onGoTo={goTo} onMark={setMark} /> : <Solving />}
          </View>
          {inspector}
        </>
      )}
      {mark && <MarkSheet initial={mark} onClose={() => setMark(null)} />}
    </Screen>
  );
}
