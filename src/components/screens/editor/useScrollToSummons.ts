import { useEffect, type RefObject } from 'react';
import { shallowEqual } from 'react-redux';
import { cellSummoned } from '../../../core/store/hand';
import { indexOfRow } from '../../../core/store/selectors';
import type { ListRef } from '../../ui/List';
import { useAppStore } from '../shared/hooks';

/** Brings a summoned row into view, without making the list redraw for each move of the hand. */
export function useScrollToSummons(list: RefObject<ListRef<number> | null>): void {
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
