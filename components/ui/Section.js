import { StyleSheet, Text, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

/** A heading above its content. `suffix` (a count or a unit) is never put in upper case. */
export function Section({ title, suffix, action, style, children }) {
  return (
    <View style={[styles.section, action && styles.withAction, style]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="sectionHeading"
          color="onSurfaceVariant"
          style={styles.heading}
        >
          <Text style={styles.title}>{title}</Text>
          {suffix !== undefined && ` · ${suffix}`}
        </AppText>
        {action}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignSelf: 'stretch' },
  // The action's touch target supplies the space above the heading.
  withAction: { marginTop: -spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  heading: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.sm },
  title: { textTransform: 'uppercase' },
  content: { gap: spacing.md },
});
