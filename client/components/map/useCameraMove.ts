import { useCallback, useState } from 'react';

import { type CameraMove, follow, type Frame, viewpointOf } from '@/lib/camera';

import type { Camera } from './mapProps';

interface Plan {
  cameraKey: string;
  frameKey: string;
  move: CameraMove | null;
  /** Whether the map still shows `move`, rather than where the passenger has put it. */
  isInCharge: boolean;
}

/** Turns the wanted camera into moves. A map that the passenger has moved stays put until the camera changes. */
export function useCameraMove(
  camera: Camera,
  frame: Frame | null,
  isFollowing: boolean,
): { move: CameraMove | null; release: () => void } {
  const [plan, setPlan] = useState<Plan>({ cameraKey: '', frameKey: '', move: null, isInCharge: false });
  const release = useCallback(() => setPlan((last) => (last.isInCharge ? { ...last, isInCharge: false } : last)), []);
  const keys = { cameraKey: JSON.stringify(camera), frameKey: JSON.stringify(frame) };
  const isNewCamera = keys.cameraKey !== plan.cameraKey;
  const isNewFrame = keys.frameKey !== plan.frameKey;

  if (frame && (isNewCamera || isNewFrame)) {
    const view = camera && (isNewCamera || plan.isInCharge) ? viewpointOf(camera, frame) : null;
    if (!camera || !view) setPlan({ ...keys, move: plan.move, isInCharge: false });
    else if (isFollowing && plan.move && plan.isInCharge && !isNewFrame) {
      setPlan({ ...keys, move: follow(plan.move, camera, frame), isInCharge: true });
    } else setPlan({ ...keys, move: { ...view, pace: 'quick' }, isInCharge: true });
  }
  return { move: plan.move, release };
}
