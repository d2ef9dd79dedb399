import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Pixels of scrolling that double the scale. */
const DOUBLING = 250;

export function useWheel(view: RefObject<View | null>, onZoom: (factor: number, x: number, y: number) => void): void {
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(2 ** (-event.deltaY / DOUBLING), event.clientX - left, event.clientY - top);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view]);
}
