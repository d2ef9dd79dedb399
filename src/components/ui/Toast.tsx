import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, TOUCH } from '../../config/theme';
import { Text } from './Text';
import { themed } from './theme';

const SHOWN_MS = 4000;

const useStyles = themed(palette => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
}));

/** Under the header, where neither the keyboard nor the thumb covers it. Touches pass through. */
export function Toast({ notice, onDone }: { notice: { text: string }; onDone(): void }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, onDone]);
  return (
    <View role="status" style={[useStyles().toast, { top: useSafeAreaInsets().top + TOUCH + SPACE.m }]}>
      <Text type="label" tone="paper">
        {notice.text}
      </Text>
    </View>
  );
}
