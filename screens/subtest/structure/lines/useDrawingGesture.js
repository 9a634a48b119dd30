import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, State } from 'react-native-gesture-handler';
import { normalizePoint, simplifyStroke } from '../../../../domain/lineGeometry';
import { findHandleIndex, interpretTap, isDrag } from '../../../../domain/lineTouches';

/**
 * Turns touches on a photo of `size` into calls on `editor`, once the finger lifts. Until then
 * the line under the finger is `livePoints`, which re-renders only the caller.
 */
export function useDrawingGesture({ editor, size }) {
  const touchRef = useRef(null);
  const [livePoints, setLivePoints] = useState(null);
  const { lines, selectedLine, pendingPoint } = editor;

  function beginTouch(event) {
    const start = normalizePoint(event, size);
    const handleIndex = selectedLine ? findHandleIndex(selectedLine.points, start, size) : -1;
    touchRef.current = { start, handleIndex, points: [start], isDragging: false };
  }

  function moveTouch(event) {
    const touch = touchRef.current;
    const point = normalizePoint(event, size);
    touch.isDragging ||= isDrag(touch.start, point, size);
    touch.points =
      touch.handleIndex === -1
        ? [...touch.points, point]
        : selectedLine.points.map((other, index) => (index === touch.handleIndex ? point : other));
    if (touch.isDragging) setLivePoints(touch.points);
  }

  function applyTap(point) {
    const tap = interpretTap({ point, lines, selectedLine, pendingPoint, size });
    if (tap.type === 'startLine') editor.startLine(point);
    if (tap.type === 'addLine') editor.addDrawnLine(tap.points);
    if (tap.type === 'extendLine') editor.moveSelectedLine(tap.points);
    if (tap.type === 'selectLine') editor.selectLine(tap.id);
  }

  // A finger that never moves does not activate the pan, but it is still finalised.
  function endTouch({ state }) {
    const touch = touchRef.current;
    touchRef.current = null;
    setLivePoints(null);
    if (!touch || state === State.CANCELLED) return;

    if (!touch.isDragging && Keyboard.isVisible()) Keyboard.dismiss();
    else if (!touch.isDragging) applyTap(touch.start);
    else if (touch.handleIndex === -1) editor.addDrawnLine(simplifyStroke(touch.points));
    else editor.moveSelectedLine(touch.points);
  }

  /* eslint-disable react-hooks/refs -- The builder stores the callbacks; it does not call them. */
  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(beginTouch)
    .onUpdate(moveTouch)
    .onFinalize(endTouch);
  /* eslint-enable react-hooks/refs */

  return { gesture, livePoints };
}
