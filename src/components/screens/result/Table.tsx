import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { range } from 'd3-array';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import { Touch } from '../../ui/Button';
import { Note, Text } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: 2, justifyContent: 'center' },
  title: { justifyContent: 'space-between', rowGap: 0 },
});

/** Rows off screen are redrawn with every edit too, so few are kept ready. */
const DRAW_DISTANCE = 80;
const STILL = { disabled: true };

interface Props {
  count: number;
  renderRow(index: number): ReactElement;
  head?: ReactElement;
  /** A row to keep in view. */
  shown?: number;
}

/** A virtualised table. A row's words are made only when it is drawn. */
export function Table({ count, renderRow, head, shown = -1 }: Props) {
  const list = useRef<FlashListRef<number>>(null);
  const indices = useMemo(() => range(count), [count]);
  useEffect(() => {
    if (shown >= 0) void list.current?.scrollToIndex({ index: shown });
  }, [shown]);
  return (
    <FlashList
      ref={list}
      data={indices}
      renderItem={({ item }) => renderRow(item)}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={STILL}
      ListHeaderComponent={head}
    />
  );
}

interface RowProps {
  title: ReactNode;
  /** Stands opposite the title. */
  aside?: ReactNode;
  note?: string;
  selected?: boolean;
  testID: string;
  onPress(): void;
  children?: ReactNode;
}

export function Row({ title, aside, note, selected, children, ...props }: RowProps) {
  const rules = useRules();
  return (
    <Touch {...props} aria-pressed={selected} style={[styles.row, rules.above, selected && rules.selected]}>
      <View style={[box.wrap, styles.title]}>
        <Text type="strong" style={box.shrink}>
          {title}
        </Text>
        {aside && <Text type="strong">{aside}</Text>}
      </View>
      {children}
      {note ? <Note>{note}</Note> : null}
    </Touch>
  );
}
