import { StyleSheet } from 'react-native';
import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { typography } from './typography';

type AppTheme = MD3Theme & { colors: Colors };

// Paper's Babel plugin does not know MD3DarkTheme: importing it bundles all of Paper.
const createTheme = (colors: Colors, isDark: boolean): AppTheme => ({
  ...DefaultTheme,
  dark: isDark,
  roundness: 8,
  fonts: {
    ...DefaultTheme.fonts,
    default: typography.body,
    headlineSmall: typography.title,
    titleMedium: typography.rowTitle,
    bodyLarge: typography.body,
    bodyMedium: typography.secondary,
    bodySmall: typography.secondary,
    labelLarge: typography.button,
    labelMedium: typography.label,
    labelSmall: typography.caption,
  },
  colors: {
    ...DefaultTheme.colors,
    ...colors,
    onPrimaryContainer: colors.primary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.background,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textSecondary,
    surfaceDisabled: colors.divider,
    outline: colors.textSecondary,
    outlineVariant: colors.divider,
    error: colors.critical,
    errorContainer: colors.criticalContainer,
    inverseSurface: colors.timerBackground,
    inverseOnSurface: colors.onTimer,
    inversePrimary: colors.timerAccent,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
});

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export const useColors = (): Colors => useTheme<AppTheme>().colors;

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
};
