import type { ListRenderItem } from '@shopify/flash-list';
import { range } from 'd3-array';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useAfterFrame } from '../../ui/afterFrame';
import { isInView, List, type ListRef } from '../../ui/List';
import { LateOutOfView } from '../shared/LateOutOfView';

/** Rows off screen are redrawn with every edit too, so few are kept ready. */
const DRAW_DISTANCE = 60;

/** The head is an item, because the list would fill the room of a header with rows that cannot be seen. */
const HEAD = -1;
const typeOf = (item: number) => (item === HEAD ? 'head' : 'row');

interface Props {
  count: number;
  renderRow(index: number): ReactElement;
  head?: ReactElement;
  /** A row to keep in view. */
  shown?: number;
}

const Numbered = memo(function Numbered({ count, renderRow, head, shown = -1 }: Props) {
  const list = useRef<ListRef<number>>(null);
  const first = head ? HEAD : 0;
  const indices = useMemo(() => range(first, count), [first, count]);
  const renderItem = useCallback<ListRenderItem<number>>(
    ({ item, index }) => (
      <LateOutOfView isSeen={() => isInView(list.current, index)}>
        {item === HEAD ? head : renderRow(item)}
      </LateOutOfView>
    ),
    [head, renderRow],
  );
  useEffect(() => {
    if (shown >= 0) void list.current?.scrollToIndex({ index: shown - first });
  }, [shown, first]);
  return <List ref={list} data={indices} renderItem={renderItem} drawDistance={DRAW_DISTANCE} getItemType={typeOf} />;
});

/** Virtualised rows that each read their own figures at once, so the list itself can catch up a frame later. */
export const Rows = ({ count, shown, ...props }: Props) => (
  <Numbered {...props} count={useAfterFrame(count)} shown={useAfterFrame(shown)} />
);
