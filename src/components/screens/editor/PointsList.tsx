import type { ListRenderItemInfo } from '@shopify/flash-list';
import { range } from 'd3-array';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { inMetres } from '../../../core/model/words';
import { editRun } from '../../../core/store/actions/edit';
import { addPoint } from '../../../core/store/actions/points';
import { cellSummoned } from '../../../core/store/hand';
import { indexOfRow, selectGround, selectIndexInHand, selectRows, selectRun } from '../../../core/store/selectors';
import { useAfterFrame } from '../../ui/afterFrame';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Choice';
import { isInView, List, type ListRef } from '../../ui/List';
import { Heading, Note } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import { useRoutes } from '../routes';
import { useAppDispatch, useAppSelector, useAppStore } from '../shared/hooks';
import { ScrollClearOfKeyboard } from '../shared/keyboard';
import { LateOutOfView } from '../shared/LateOutOfView';
import { ParametersFold, type Fold } from './ParametersFold';
import { PointMenu } from './PointMenu';
import { PointRow } from './PointRow';

function TableHead() {
  const navigation = useRoutes();
  return (
    <View style={[box.row, box.bar, useRules().below]}>
      <View style={box.fill}>
        <Heading>Ground</Heading>
        <Note>Use the lower of the existing and the finished level.</Note>
      </View>
      <Button label="Import a survey" text="Import" icon="paste" onPress={() => navigation.navigate('Import')} />
    </View>
  );
}

function TableFoot() {
  const dispatch = useAppDispatch();
  const gap = useAppSelector(state => {
    const { points } = selectGround(state);
    return points ? Math.abs(points[0].level - points[points.length - 1].level) : 0;
  });
  const closed = useAppSelector(state => selectRun(state).closed);
  return (
    <View style={box.form}>
      <Button label="Add point" icon="add" onPress={() => dispatch(addPoint())} />
      <Toggle
        label="Closed"
        hint="The run goes round a building. Its last point is the first one again."
        value={closed}
        onChange={value => dispatch(editRun({ closed: value }))}
      />
      {closed && gap !== 0 && (
        <Note tone="caution">The ground at the two ends differs by {inMetres(gap)}. Is the closing point missing?</Note>
      )}
    </View>
  );
}

/** Brings a summoned row into view, without making the list redraw for each move of the hand. */
function useScrollToSummons(list: RefObject<ListRef<number> | null>): void {
  const store = useAppStore();
  useEffect(() => {
    let last = store.getState().hand.cell;
    return store.subscribe(() => {
      const { cell, summoned } = store.getState().hand;
      if (cell === last) return;
      last = cell;
      if (!cell || !summoned) return;
      // A new row is in the list by the next frame.
      requestAnimationFrame(async () => {
        const index = indexOfRow(store.getState(), cell.rowId);
        const shown = list.current?.computeVisibleIndices();
        if (!shown || index < 0 || (index > shown.startIndex && index < shown.endIndex)) return;
        await list.current?.scrollToIndex({ index, viewPosition: 0.3 });
        // A long scroll recycles its rows on the way, which drops the focus.
        const isFar = index < shown.startIndex - 1 || index > shown.endIndex + 1;
        if (isFar && shallowEqual(store.getState().hand.cell, cell)) store.dispatch(cellSummoned({ ...cell }));
      });
    });
  }, [list, store]);
}

/** About a row. Each one kept ready off screen adds to the cost of a keystroke's frame. */
const DRAW_DISTANCE = 120;

interface Props {
  fold: Fold;
  onFold(fold: Fold): void;
}

interface TableProps extends Props {
  list: RefObject<ListRef<number> | null>;
  count: number;
  onMenu(index: number): void;
}

const Table = memo(function Table({ list, count, fold, onFold, onMenu }: TableProps) {
  const store = useAppStore();
  const indices = useMemo(() => range(count), [count]);
  const renderRow = useCallback(
    ({ index }: ListRenderItemInfo<number>) => (
      // A field that has the keyboard loses its caret if it hears late.
      <LateOutOfView isSeen={() => index === selectIndexInHand(store.getState()) || isInView(list.current, index)}>
        <PointRow index={index} onMenu={onMenu} />
      </LateOutOfView>
    ),
    [list, store, onMenu],
  );
  const head = useMemo(
    () => (
      <>
        <ParametersFold fold={fold} onFold={onFold} />
        <TableHead />
      </>
    ),
    [fold, onFold],
  );
  return (
    <List
      ref={list}
      data={indices}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      renderScrollComponent={ScrollClearOfKeyboard}
      ListHeaderComponent={head}
      ListFooterComponent={TableFoot}
    />
  );
});

/** A change in the number of rows shows only at the table's end, so elsewhere the list catches up a frame later. */
function useRowCount(list: TableProps['list']): number {
  const count = useAppSelector(state => selectRows(state).length);
  const listed = useAfterFrame(count);
  const isHandPastEnd = useAppSelector(state => selectIndexInHand(state) >= listed);
  return isHandPastEnd || isInView(list.current, Math.min(count, listed) - 1) ? count : listed;
}

export function PointsList({ fold, onFold }: Props) {
  const list = useRef<ListRef<number>>(null);
  const [menuFor, setMenuFor] = useState<number | null>(null);
  useScrollToSummons(list);
  useEffect(() => {
    if (fold.summoned) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [fold]);
  return (
    <>
      <Table list={list} count={useRowCount(list)} fold={fold} onFold={onFold} onMenu={setMenuFor} />
      {menuFor !== null && <PointMenu index={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
