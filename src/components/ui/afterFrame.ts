// For work that nobody can see yet, so that the frame which shows an edit need not wait for it.
import { useEffect, useState } from 'react';

const waiting = new Set<() => void>();

function runWaiting(): void {
  const works = [...waiting];
  waiting.clear();
  for (const work of works) work();
}

/** Work that is asked for twice in a frame is done once. */
export function afterFrame(work: () => void): void {
  if (waiting.size === 0) requestAnimationFrame(() => setTimeout(runWaiting));
  waiting.add(work);
}

/**
 * The value of the last frame. A list's length must come through this and never `useDeferredValue`, whose render can
 * pause half way: FlashList drops its rows' places as it renders, and throws if one of those rows is then measured.
 */
export function useAfterFrame<Value>(value: Value): Value {
  const [late, setLate] = useState(value);
  useEffect(() => {
    if (late !== value) afterFrame(() => setLate(value));
  }, [late, value]);
  return late;
}
