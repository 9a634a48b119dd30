import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 124;

/**
 * A row of `leading`, text, `value` and `trailing`; a button if it has `onPress`. `value` moves
 * below the text when the two do not fit side by side. `detail` is a line of figures.
 */
export function ListRow({
  title,
  titleVariant = 'label',
  titleColor,
  description,
  detail,
  maxLineCount,
  leading,
  value,
  trailing,
  style,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {Boolean(description) && (
            <AppText variant="caption" color="onSurfaceVariant" numberOfLines={maxLineCount}>
              {description}
            </AppText>
          )}
          {Boolean(detail) && (
            <AppText variant="detail" color="onSurfaceVariant">
              {detail}
            </AppText>
          )}
        </View>
        {value}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // With flexShrink, Yoga would ignore the flex basis of a row's only flexible child and never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
});
