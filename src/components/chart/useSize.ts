import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../core/drawing/camera';

/** Too small to draw in. A browser gives a covered screen no size at all. */
const LEAST = 60;

export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.floor(layout.width), Math.floor(layout.height)];
    if (width < LEAST || height < LEAST) return;
    setSize(last => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
