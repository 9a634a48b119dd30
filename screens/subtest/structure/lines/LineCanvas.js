import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DepthLabel } from '../../../../components/profile/DepthLabel';
import { PitPhoto } from '../../../../components/profile/PitPhoto';
import { ProfileOverlay } from '../../../../components/profile/ProfileOverlay';
import { Touchable } from '../../../../components/ui/Touchable';
import { useTranslator } from '../../../../providers/translator';
import { radii, sizes, spacing } from '../../../../theme/metrics';
import { DrawingSurface } from './DrawingSurface';

const HANDLE_SIZE = 20;

/** The photo at `size` with its editable lines. */
export function LineCanvas({ photo, editor, size }) {
  const { colors } = useTheme();
  const { t, formatDepth } = useTranslator();
  const { lines, selectedLine, pendingPoint } = editor;
  const handles = pendingPoint ? [pendingPoint] : (selectedLine?.points ?? []);
  const handleColors = { backgroundColor: colors.resultContainer, borderColor: colors.photoLine };

  function renderLabel(line, index) {
    const isSelected = line.id === selectedLine?.id;
    const depth = line.depthCm === undefined ? '? cm' : formatDepth(line.depthCm);
    const roomAbove = (line.points[0].y - (lines[index - 1]?.points[0].y ?? 0)) * size.height;
    const selectedStyle = roomAbove > sizes.button ? styles.raisedLabel : styles.indentedLabel;
    const unselectedVariant = line.errorCode ? 'invalid' : 'normal';
    return (
      <Touchable
        aria-label={t('structure.selectLine', { number: index + 1, depth })}
        style={[styles.label, isSelected && selectedStyle]}
        onPress={() => editor.selectLine(line.id)}
      >
        <DepthLabel text={depth} variant={isSelected ? 'selected' : unselectedVariant} />
      </Touchable>
    );
  }

  return (
    <View style={size}>
      <PitPhoto fileName={photo.fileName} />
      <DrawingSurface editor={editor} size={size} />
      <ProfileOverlay lines={lines} size={size} renderLabel={renderLabel} />
      {handles.map(({ x, y }, index) => (
        <View
          key={index}
          style={[styles.handle, handleColors, { left: x * size.width, top: y * size.height }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // The selected line's label moves clear of its first handle, and lets touches through.
  raisedLabel: { top: -HANDLE_SIZE - spacing.xs, pointerEvents: 'none' },
  indentedLabel: { left: HANDLE_SIZE, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
    pointerEvents: 'none',
  },
});
