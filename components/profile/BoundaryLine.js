import { useTheme } from 'react-native-paper';
import { G, Polyline } from 'react-native-svg';

const LINE_WIDTH = 3;
const OUTLINE_WIDTH = 6;

/** A light line with a dark outline, which shows on both black and sunlit soil. */
export function BoundaryLine({ points }) {
  const { colors } = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" testID="boundaryLine">
      <Polyline points={points} stroke={colors.photoLineOutline} strokeWidth={OUTLINE_WIDTH} />
      <Polyline points={points} stroke={colors.photoLine} strokeWidth={LINE_WIDTH} />
    </G>
  );
}
