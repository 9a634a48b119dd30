import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/mapCamera';
import { convertToCamera, convertToViewport, getWorldSize } from '../../domain/mapProjection';
import { CAMERA_ANIMATION_MS } from '../../theme/mapMetrics';

const MIN_WORLD_SIZE = getWorldSize(MIN_ZOOM);
const MAX_WORLD_SIZE = getWorldSize(MAX_ZOOM);

/**
 * Returns `viewport`, a shared value that follows `camera`, and the `moveGesture` that pans and
 * zooms it on the UI thread. Nothing re-renders until the gesture ends with `onCameraChange`.
 */
export function useViewport({ camera, frame, onCameraChange }) {
  const { left, top, worldSize } = convertToViewport(camera, frame);
  const viewport = useSharedValue({ left, top, worldSize });

  useEffect(() => {
    viewport.set(withTiming({ left, top, worldSize }, { duration: CAMERA_ANIMATION_MS }));
  }, [viewport, left, top, worldSize]);

  const reportViewport = (moved) => onCameraChange(convertToCamera(moved, frame));

  function applyPan({ changeX, changeY }) {
    'worklet';
    const current = viewport.get();
    viewport.set({ ...current, left: current.left - changeX, top: current.top - changeY });
  }

  function applyPinch({ scaleChange, focalX, focalY }) {
    'worklet';
    const current = viewport.get();
    const newWorldSize = clamp(current.worldSize * scaleChange, MIN_WORLD_SIZE, MAX_WORLD_SIZE);
    const ratio = newWorldSize / current.worldSize;
    viewport.set({
      left: (current.left + focalX) * ratio - focalX,
      top: (current.top + focalY) * ratio - focalY,
      worldSize: newWorldSize,
    });
  }

  function finishMove() {
    'worklet';
    scheduleOnRN(reportViewport, viewport.get());
  }

  const pan = Gesture.Pan().averageTouches(true).onChange(applyPan).onEnd(finishMove);
  const pinch = Gesture.Pinch().onChange(applyPinch).onEnd(finishMove);
  return { viewport, moveGesture: Gesture.Simultaneous(pan, pinch) };
}
