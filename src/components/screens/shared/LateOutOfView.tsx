import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { afterFrame } from '../../ui/afterFrame';
import { useAppStore } from './hooks';

/** A list keeps rows ready beyond its edges. They hear of an edit once the frame that shows it has been drawn. */
export function LateOutOfView({ isSeen, children }: { isSeen(): boolean; children: ReactNode }) {
  const store = useAppStore();
  const isSeenNow = useLatestCallback(isSeen);
  const late = useMemo(() => {
    const subscribe = (listener: () => void) =>
      store.subscribe(() => (isSeenNow() ? listener() : afterFrame(listener)));
    return { ...store, subscribe };
  }, [store, isSeenNow]);
  return <Provider store={late}>{children}</Provider>;
}
