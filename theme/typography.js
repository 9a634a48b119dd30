// The family carries the weight: Android would add synthetic bold for a `fontWeight`.
export const textStyles = {
  display: { fontFamily: 'Manrope_800ExtraBold', fontSize: 24, lineHeight: 30 },
  headline: { fontFamily: 'Manrope_700Bold', fontSize: 19, lineHeight: 25 },
  title: { fontFamily: 'Manrope_700Bold', fontSize: 17, lineHeight: 23 },
  label: { fontFamily: 'Manrope_700Bold', fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: 'Manrope_700Bold', fontSize: 13, lineHeight: 18 },
  labelTiny: { fontFamily: 'Manrope_700Bold', fontSize: 12, lineHeight: 16 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Manrope_500Medium', fontSize: 13.5, lineHeight: 19 },
  sectionHeading: {
    fontFamily: 'JetBrainsMono_600SemiBold',
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
  },
  detail: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 12, lineHeight: 18 },
  valueSmall: { fontFamily: 'JetBrainsMono_600SemiBold', fontSize: 13, lineHeight: 18 },
  value: { fontFamily: 'JetBrainsMono_600SemiBold', fontSize: 17, lineHeight: 23 },
  valueLarge: { fontFamily: 'JetBrainsMono_600SemiBold', fontSize: 24, lineHeight: 32 },
  valueHuge: { fontFamily: 'JetBrainsMono_600SemiBold', fontSize: 48, lineHeight: 62 },
  // A unit is nested in larger text, and takes that text's line height.
  unit: { fontFamily: 'JetBrainsMono_500Medium', fontSize: 13 },
  // Inputs have no line height: it moves the text off centre on iOS.
  input: { fontFamily: 'Manrope_500Medium', fontSize: 17 },
  numberInput: { fontFamily: 'JetBrainsMono_600SemiBold', fontSize: 19 },
};

/** The font scale limit for bars and for text that is already very large. */
export const COMPACT_FONT_SCALE = 1.3;

export const ICON_FONT_FAMILY = 'SpadtagIcons';
