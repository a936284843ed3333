import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const LIGHT_PALETTE = {
  primary: '#1864AB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D0EBFF',
  onPrimaryContainer: '#0B3A66',
  secondaryContainer: '#E3F2FE',
  tertiaryContainer: '#E9F7DF',
  onTertiaryContainer: '#2B5A1E',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  surfaceVariant: '#EAF3F9',
  onSurface: '#303030',
  onSurfaceVariant: '#5C636A',
  outline: '#7D8894',
  outlineVariant: '#E5EAF0',
  error: '#C92A2A',
  errorContainer: '#FFE9E9',
  onErrorContainer: '#7A1C1C',
  selectedSegment: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

const DARK_PALETTE = {
  primary: '#74C0FC',
  onPrimary: '#06243F',
  primaryContainer: '#1F4A70',
  onPrimaryContainer: '#D0EBFF',
  secondaryContainer: '#19334B',
  tertiaryContainer: '#20372A',
  onTertiaryContainer: '#C3E8AE',
  background: '#101922',
  surface: '#18232F',
  surfaceVariant: '#223140',
  onSurface: '#E9EFF5',
  onSurfaceVariant: '#A7B5C3',
  outline: '#71859A',
  outlineVariant: '#2E3F50',
  error: '#FFA8A8',
  errorContainer: '#46242A',
  onErrorContainer: '#FFD9D9',
  selectedSegment: '#1F4A70',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const STYLE_COLORS = {
  classic: '#A5D8FF',
  tropical: '#FFD19A',
  creamy: '#F8CCDC',
  citrus: '#DDEB8F',
  fizzy: '#D6CBF7',
};

export const TEXT_COLOR_ROLES = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'onPrimary',
  'onPrimaryContainer',
  'tertiary',
  'onTertiaryContainer',
  'error',
  'onError',
  'onErrorContainer',
  'onPill',
  'inverseOnSurface',
];

export const TYPE_SCALE = {
  displaySmall: { fontSize: 34, lineHeight: 42, fontWeight: '600', letterSpacing: -0.5 },
  headlineMedium: { fontSize: 28, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  headlineSmall: { fontSize: 26, lineHeight: 34, fontWeight: '600', letterSpacing: -0.3 },
  titleLarge: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  titleMedium: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  titleSmall: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: 0 },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  bodySmall: { fontSize: 12, lineHeight: 16, fontWeight: '400', letterSpacing: 0 },
  labelLarge: { fontSize: 14, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  labelMedium: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
};

// Every Paper role is set, because an unset one keeps Paper's default purple.
function createTheme(baseTheme, palette, inversePalette) {
  const { surface } = palette;
  return {
    ...baseTheme,
    fonts: { ...baseTheme.fonts, ...TYPE_SCALE },
    colors: {
      ...baseTheme.colors,
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      onSecondaryContainer: palette.onSurface,
      tertiary: palette.onTertiaryContainer,
      onTertiary: palette.tertiaryContainer,
      onBackground: palette.onSurface,
      onError: palette.background,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      pill: STYLE_COLORS.classic,
      onPill: '#1B2733',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE),
  dark: createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE),
};
