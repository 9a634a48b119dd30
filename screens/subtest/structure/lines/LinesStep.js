import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ScreenFooter } from '../../../../components/layout/ScreenFooter';
import { Button } from '../../../../components/ui/Button';
import { MeasuredView } from '../../../../components/ui/MeasuredView';
import { fitPhotoSize } from '../../../../domain/photos';
import { listSoilLayers } from '../../../../domain/structureForm';
import { findFirstOpenStep } from '../../../../domain/structureSteps';
import { useTranslator } from '../../../../providers/translator';
import { spacing } from '../../../../theme/metrics';
import { useSubtest } from '../../subtestContext';
import { CanvasMessage } from './CanvasMessage';
import { LineCanvas } from './LineCanvas';
import { LineDepthRow } from './LineDepthRow';
import { LineToolbar } from './LineToolbar';
import { NewLineRow } from './NewLineRow';
import { useLineEditor } from './useLineEditor';

// Android takes a drag from the screen's edge as its Back gesture.
const EDGE_INSET = Platform.OS === 'android' ? spacing.xl : 0;

export function LinesStep({ onStepChange }) {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { photo, profile, newDepthText } = useSubtest().values;
  const editor = useLineEditor();
  const layers = listSoilLayers(profile);
  const hasUnaddedDepth = !editor.selectedLine && newDepthText.trim() !== '';
  const nextLabel =
    editor.lines.length === 0
      ? t('structure.noLayers')
      : t('structure.describeLayers', { count: (layers ?? profile.layers).length });

  return (
    <>
      <MeasuredView style={[styles.stage, { backgroundColor: colors.photoBackdrop }]}>
        {(bounds) => (
          <>
            <LineCanvas
              photo={photo}
              editor={editor}
              size={fitPhotoSize(photo, { ...bounds, width: bounds.width - 2 * EDGE_INSET })}
            />
            <CanvasMessage editor={editor} />
          </>
        )}
      </MeasuredView>
      <ScreenFooter>
        {editor.selectedLine ? <LineDepthRow editor={editor} /> : <NewLineRow editor={editor} />}
        <LineToolbar editor={editor} />
        <Button
          label={nextLabel}
          disabled={!layers || hasUnaddedDepth}
          onPress={() => onStepChange(findFirstOpenStep(layers))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
