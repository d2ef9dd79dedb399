import { useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useRoutes } from '../routes';
import { useAppStore } from './hooks';

/** A screen hears nothing from the store while another covers it, so that an edit redraws only what can be seen. */
export function StillWhenCovered({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const navigation = useRoutes();
  const muffled = useMemo(() => {
    const subscribe = (listener: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
        // A swipe back on iOS uncovers a screen before it has the focus.
        navigation.addListener('transitionStart', listener),
      ];
      return () => stops.forEach(stop => stop());
    };
    return { ...store, subscribe };
  }, [store, navigation]);
  return <Provider store={muffled}>{children}</Provider>;
}
