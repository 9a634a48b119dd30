import { DefaultTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors';
import { textStyles } from './typography';

/** Gives every Material 3 role one of our colours, so that Paper's default purple never shows. */
function addMaterialRoles(colors) {
  const { surface, surfaceVariant, onSurface, onSurfaceVariant } = colors;
  return {
    ...colors,
    primaryContainer: surfaceVariant,
    onPrimaryContainer: onSurface,
    onSecondary: colors.onPrimary,
    onSecondaryContainer: colors.secondary,
    tertiary: colors.primary,
    onTertiary: colors.onPrimary,
    tertiaryContainer: surfaceVariant,
    onTertiaryContainer: onSurface,
    error: colors.problem,
    onError: colors.onPrimary,
    errorContainer: colors.problemContainer,
    onErrorContainer: colors.problem,
    onBackground: onSurface,
    inverseSurface: onSurface,
    inverseOnSurface: colors.background,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: onSurfaceVariant,
    elevation: {
      level0: colors.transparent,
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createPaperTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: addMaterialRoles(colors),
    fonts: { ...DefaultTheme.fonts, bodyMedium: textStyles.body, labelLarge: textStyles.label },
  };
}

export const lightTheme = createPaperTheme({ colors: lightColors, isDark: false });
export const darkTheme = createPaperTheme({ colors: darkColors, isDark: true });
