import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from './palette';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Creates a style sheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Palette['colors']) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(PALETTES.light.colors)),
    dark: StyleSheet.create(getStyles(PALETTES.dark.colors)),
  };
  return function useThemedStyles(): Styles {
    return styleSheets[usePalette().scheme];
  };
}
