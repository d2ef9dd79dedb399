import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { isFitted, showBand, spanInView, type Camera, type Size, type Stage } from '../../core/drawing/camera';
import { bandOver, holds, MARGINS, stageOf, type Profile } from '../../core/drawing/profile';

interface View {
  stage: Stage;
  camera: Camera;
  /** The camera as the fingers move it, which comes back to `camera` after every move. */
  live: SharedValue<Camera>;
  /** Null goes back to the fitted view. */
  moveTo(camera: Camera | null): void;
}

/** The view stays put through edits, and gives way only when the profile would leave it. */
export function useCamera(profile: Profile, plot: Size): View {
  const fitAfresh = () => ({ plot, solved: profile.result !== null, stage: stageOf(profile, plot, MARGINS) });
  const [setting, setSetting] = useState(fitAfresh);
  const [moved, setMoved] = useState<Camera | null>(null);
  const { stage } = setting;

  const isHeld = useMemo(() => holds(stage, profile), [stage, profile]);
  if (setting.plot !== plot || (profile.result && !(setting.solved && isHeld))) setSetting(fitAfresh());

  const camera = useMemo(() => {
    if (!moved || isFitted(moved, stage)) return stage.fitted;
    return profile.result ? showBand(moved, stage, bandOver(profile, spanInView(moved, stage)), MARGINS) : moved;
  }, [moved, stage, profile]);

  const live = useSharedValue(camera);
  useLayoutEffect(() => live.set(camera), [live, camera, moved]);

  const moveTo = (next: Camera | null) => {
    setMoved(next);
    if (!next) setSetting(fitAfresh());
  };
  return { stage, camera, live, moveTo };
}
