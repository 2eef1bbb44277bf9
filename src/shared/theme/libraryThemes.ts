import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from './theme';

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.tones.primary.color,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tones.primary.container,
      onPrimaryContainer: colors.tones.primary.color,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.tones.neutral.container,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.tones.danger.color,
    },
  };
}

export function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.tones.primary.color,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.badge,
    },
  };
}
