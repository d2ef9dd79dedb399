import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { Note, Text } from './Text';

export interface Fact {
  name: string;
  value: string;
  /** Why the value cannot be used as it stands. */
  flag?: string | null;
  /** It takes the room of two. */
  double?: boolean;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, rowGap: SPACE.xs },
  fact: { justifyContent: 'flex-end' },
});

/** Named figures side by side. They are set to the right, so that decimal points line up from row to row. */
export function Facts({ facts, width = 76 }: { facts: readonly Fact[]; width?: number }) {
  const basis = width * useWindowDimensions().fontScale;
  return (
    <View style={styles.facts}>
      {facts.map(({ name, value, flag, double }, index) => (
        <View key={index} style={[styles.fact, { flexGrow: double ? 2 : 1, flexBasis: double ? 2 * basis : basis }]}>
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
      ))}
    </View>
  );
}
