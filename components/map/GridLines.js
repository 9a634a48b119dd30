import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { getGroundColors } from '../../theme/mapColors';
import { mapSizes } from '../../theme/mapMetrics';

function listOffsets(length) {
  const lineCount = Math.ceil(length / mapSizes.gridCell);
  return Array.from({ length: lineCount }, (_, index) => (index + 1) * mapSizes.gridCell);
}

export function GridLines({ width, height }) {
  const { gridLine } = getGroundColors(useTheme());
  const columns = listOffsets(width).map((x) => `M${x} 0V${height}`);
  const rows = listOffsets(height).map((y) => `M0 ${y}H${width}`);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={[...columns, ...rows].join('')} stroke={gridLine} />
    </Svg>
  );
}
