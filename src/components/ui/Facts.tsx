import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, TYPE } from '../../config/theme';
import { Note, Text } from './Text';

export interface Fact {
  name: string;
  value: string;
  /** Why the value cannot be used as it stands. */
  flag?: string | null;
  /** It takes the room of two. */
  double?: boolean;
}

const FIGURE_WIDTH = 0.58 * TYPE.strong.fontSize;

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, rowGap: SPACE.xs },
  fact: { justifyContent: 'flex-end' },
});

const Cell = memo(function Cell({
  name,
  value,
  flag,
  double,
  width,
  fontScale,
}: Fact & { width: number; fontScale: number }) {
  const share = double ? 2 : 1;
  // A figure moves to the next line whole, and is never broken.
  const room = Math.max(share * width, value.length * FIGURE_WIDTH) * fontScale;
  return (
    <View style={[styles.fact, { flexGrow: share, flexBasis: room }]}>
      <Note align="right">{name}</Note>
      <Text type="strong" align="right" tone={flag ? 'danger' : 'ink'}>
        {value}
      </Text>
      {flag && (
        <Note align="right" tone="danger">
          {flag}
        </Note>
      )}
    </View>
  );
});

/** Named figures side by side. They are set to the right, so that decimal points line up from row to row. */
export function Facts({ facts, width = 76 }: { facts: readonly Fact[]; width?: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.facts}>
      {facts.map((fact, index) => (
        <Cell key={index} {...fact} width={width} fontScale={fontScale} />
      ))}
    </View>
  );
}
