import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../config/theme';
import { Text } from './Text';
import { themed } from './theme';

const SHOWN_MS = 4000;

const useStyles = themed(palette => ({
  toast: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
}));

/** At the top, where neither the keyboard nor the thumb covers it. Touches pass through. */
export function Toast({ notice, onDone }: { notice: { text: string }; onDone(): void }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, onDone]);
  return (
    <View role="status" style={[useStyles().toast, { top: useSafeAreaInsets().top + SPACE.xs }]}>
      <Text type="label" tone="paper">
        {notice.text}
      </Text>
    </View>
  );
}
