import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { Heading, Note, Text } from './Text';
import { box, usePalette } from './theme';

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, padding: SPACE.xl },
  busy: { justifyContent: 'center', padding: SPACE.xs },
});

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Message({ title, text, children }: { title: string; text: string; children?: ReactNode }) {
  return (
    <ScrollView contentContainerStyle={styles.message}>
      <Heading type="title" align="center">
        {title}
      </Heading>
      <Text tone="softInk" align="center">
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

export function Busy({ text }: { text: string }) {
  return (
    <View role="status" style={[box.row, styles.busy]}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <Note>{text}</Note>
    </View>
  );
}
