import type { ListRenderItem } from '@shopify/flash-list';
import { range } from 'd3-array';
import { memo, useCallback, useEffect, useMemo, useRef, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../config/theme';
import { Touch } from '../../ui/Button';
import { List, type ListRef } from '../../ui/List';
import { Note, Text, type Tone } from '../../ui/Text';
import { box, useRules } from '../../ui/theme';
import type { PanelProps, RowProps } from './panel';

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: 2, justifyContent: 'center' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
  aside: { marginLeft: 'auto' },
});

/** Rows off screen are redrawn with every edit too, so few are kept ready. */
const DRAW_DISTANCE = 60;

interface Props extends PanelProps {
  count: number | undefined;
  Row: ComponentType<RowProps>;
  Head?: ComponentType<PanelProps>;
  /** A row to keep in view. */
  shown?: number;
}

/** Each row reads its own figures, so the list is redrawn only when its length changes. */
export const Table = memo(function Table({ count = 0, Row, Head, shown = -1, onGoTo, onMark, onSetUp }: Props) {
  const list = useRef<ListRef<number>>(null);
  const handlers = useMemo(() => ({ onGoTo, onMark, onSetUp }), [onGoTo, onMark, onSetUp]);
  const indices = useMemo(() => range(count), [count]);
  const renderRow = useCallback<ListRenderItem<number>>(
    ({ item }) => <Row index={item} {...handlers} />,
    [Row, handlers],
  );
  const head = useMemo(() => Head && <Head {...handlers} />, [Head, handlers]);
  useEffect(() => {
    if (shown >= 0) void list.current?.scrollToIndex({ index: shown });
  }, [shown]);
  return (
    <List ref={list} data={indices} renderItem={renderRow} drawDistance={DRAW_DISTANCE} ListHeaderComponent={head} />
  );
});

interface TitleProps {
  /** Small words before the title. */
  lead?: string;
  title: string;
  /** Stands opposite the title. */
  aside?: string;
  asideTone?: Tone;
}

const Title = memo(function Title({ lead, title, aside, asideTone }: TitleProps) {
  return (
    <View style={styles.title}>
      {lead && <Note>{lead}</Note>}
      <Text type="strong" style={box.shrink}>
        {title}
      </Text>
      {aside && (
        <Text type="strong" tone={asideTone} style={styles.aside}>
          {aside}
        </Text>
      )}
    </View>
  );
});

interface EntryProps extends TitleProps {
  note?: string;
  selected?: boolean;
  testID: string;
  onPress(): void;
  children?: ReactNode;
}

export function Entry({ note, selected, testID, onPress, children, ...title }: EntryProps) {
  const rules = useRules();
  return (
    <Touch
      testID={testID}
      onPress={onPress}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.row, rules.above, selected && rules.selected]}
    >
      <Title {...title} />
      {children}
      {note ? <Note>{note}</Note> : null}
    </Touch>
  );
}
