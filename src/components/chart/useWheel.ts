import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no wheel. */
export function useWheel(
  _view: RefObject<View | null>,
  _onZoom: (factor: number, x: number, y: number) => void,
): void {}
