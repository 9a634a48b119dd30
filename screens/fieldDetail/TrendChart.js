import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Polyline, Rect, Text } from 'react-native-svg';
import { layOutTrend } from '../../domain/trendLayout';
import { useTranslator } from '../../providers/translator';
import { TONES } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

const AXIS_WIDTH = 22;
const PLOT_INSETS = { left: AXIS_WIDTH + 22, right: 30, top: 24, bottom: 30 };
const LABEL_SPACING = { value: 42, date: 68 };
const VALUE_LABEL_OFFSET = 10;
const POINT_RADII = { sparse: 4.5, dense: 2 };
const MAX_SPARSE_POINT_COUNT = 14;
const MARKER_PATH = 'm0 -6l6 6l-6 6l-6 -6z';

export function TrendChart({ series, size, markerDates, formatValue }) {
  const { colors } = useTheme();
  const { formatMonth } = useTranslator();
  const plot = {
    ...PLOT_INSETS,
    right: size.width - PLOT_INSETS.right,
    bottom: size.height - PLOT_INSETS.bottom,
  };
  const layout = layOutTrend({ series, plot, markerDates, labelSpacing: LABEL_SPACING });
  const radius =
    layout.points.length > MAX_SPARSE_POINT_COUNT ? POINT_RADII.dense : POINT_RADII.sparse;
  const { fontFamily, fontSize } = textStyles.sectionHeading;
  const font = { fontFamily, fontSize };

  return (
    <Svg width={size.width} height={size.height}>
      {layout.bands.map(({ tone, top, bottom }) => (
        <Rect
          key={tone}
          x={AXIS_WIDTH}
          y={top}
          width={size.width - AXIS_WIDTH}
          height={bottom - top}
          rx={spacing.sm}
          fill={colors[TONES[tone].container]}
          stroke={colors.surface}
          strokeWidth={spacing.xxs}
        />
      ))}
      {layout.ticks.map(({ value, y }) => (
        <Text
          key={value}
          {...font}
          x={AXIS_WIDTH - spacing.xs}
          y={y + spacing.xs}
          textAnchor="end"
          fill={colors.onSurfaceVariant}
        >
          {value}
        </Text>
      ))}
      {layout.dateLabels.map(({ date, x }) => (
        <Text
          key={x}
          {...font}
          x={x}
          y={size.height - spacing.xs}
          textAnchor="middle"
          fill={colors.onSurfaceVariant}
        >
          {formatMonth(date)}
        </Text>
      ))}
      {layout.markerXs.map((x, index) => (
        <Path
          key={index}
          d={`M${x} ${plot.bottom + spacing.sm}${MARKER_PATH}`}
          fill={colors.primary}
          stroke={colors.surface}
        />
      ))}
      <G stroke={colors.secondary} strokeWidth={spacing.xxs} strokeLinejoin="round">
        <Polyline points={layout.points.map(({ x, y }) => `${x},${y}`).join(' ')} fill="none" />
        {layout.points.map(({ x, y, unknownCount }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius}
            fill={unknownCount > 0 ? colors.surface : colors.secondary}
          />
        ))}
      </G>
      {layout.valueLabels.map(({ x, y, value, unknownCount }) => (
        <Text
          key={x}
          {...font}
          x={x}
          y={y - VALUE_LABEL_OFFSET}
          textAnchor="middle"
          fill={colors.onSurface}
        >
          {unknownCount > 0 ? `${formatValue(value)}*` : formatValue(value)}
        </Text>
      ))}
    </Svg>
  );
}
