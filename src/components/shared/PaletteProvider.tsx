import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { PALETTES } from '@/theme/palette';
import { PaletteContext } from '@/theme/usePalette';

/** Resolves the appearance setting to a palette, and themes the system bars to match. */
export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const { services } = useAppStores();
  const appearance = useSettings((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'system' ? systemScheme : appearance];
  const barContentStyle = palette.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    services.applyAppearance(appearance, palette.colors.background);
  }, [services, appearance, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </PaletteContext>
  );
}
