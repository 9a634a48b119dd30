import { useState } from 'react';
import { MAX_LINE_COUNT } from '../../../../domain/limits';
import { reduceProfile } from '../../../../domain/profileEditor';
import { validateLines } from '../../../../domain/structureForm';
import { useServices } from '../../../../providers/services';
import { useSubtest } from '../../subtestContext';

/**
 * Connects `reduceProfile` to the draft, and adds the selection and the undo history.
 * `pendingPoint` is the first tap of a line that does not have two points yet.
 */
export function useLineEditor() {
  const { generateUuid } = useServices();
  const { values, getValues, updateValues } = useSubtest();
  const lines = validateLines(values.profile.lines);
  const [selectedId, setSelectedId] = useState(lines.find((line) => line.errorCode)?.id);
  const [pendingPoint, setPendingPoint] = useState(null);
  const [history, setHistory] = useState([]);
  const canAddLine = lines.length < MAX_LINE_COUNT;

  function dispatchAction(action) {
    const profile = getValues('profile');
    const lastAction = history.at(-1)?.action;
    // Typing one depth is one step to undo, however many keystrokes it takes.
    const isSameEdit =
      action.type === 'setDepth' && lastAction?.type === 'setDepth' && lastAction.id === action.id;
    if (!isSameEdit) setHistory([...history, { profile, action }]);
    updateValues({ profile: reduceProfile(profile, action), newDepthText: '' });
  }

  function selectLine(id) {
    setSelectedId(id);
    setPendingPoint(null);
  }

  function addLine(action) {
    if (!canAddLine) return;
    const id = generateUuid();
    dispatchAction({ ...action, id });
    selectLine(id);
  }

  function startLine(point) {
    setSelectedId(null);
    if (canAddLine) setPendingPoint(point);
  }

  function undoChange() {
    if (pendingPoint) {
      setPendingPoint(null);
      return;
    }
    updateValues({ profile: history.at(-1).profile });
    setHistory(history.slice(0, -1));
  }

  function clearLines() {
    dispatchAction({ type: 'clearLines' });
    selectLine(null);
  }

  return {
    lines,
    selectedLine: lines.find((line) => line.id === selectedId),
    pendingPoint,
    canAddLine,
    canUndo: history.length > 0 || pendingPoint !== null,
    selectLine,
    startLine,
    undoChange,
    clearLines,
    addDrawnLine: (points) => addLine({ type: 'addLine', points }),
    addLineAtDepth: (depthText) => addLine({ type: 'addLineAtDepth', depthText }),
    moveSelectedLine: (points) => dispatchAction({ type: 'moveLine', id: selectedId, points }),
    setSelectedDepth: (depthText) =>
      dispatchAction({ type: 'setDepth', id: selectedId, depthText }),
    removeSelectedLine: () => dispatchAction({ type: 'removeLine', id: selectedId }),
  };
}
