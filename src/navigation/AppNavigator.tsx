import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CalculatorScreen } from '@/screens/Calculator/CalculatorScreen';
import { FormulasScreen } from '@/screens/Formulas/FormulasScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { HistoryDetailScreen } from '@/screens/HistoryDetail/HistoryDetailScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { usePalette } from '@/theme/usePalette';
import type { RouteParams } from '@/types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator(): ReactElement {
  const { scheme, colors } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* The iOS back gesture starts only at the edge, clear of the row swipe and chip rows. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Calculator"
          component={CalculatorScreen}
          getId={({ params }) => params.module}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="HistoryDetail"
          component={HistoryDetailScreen}
          getId={({ params }) => params.entryId}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Formulas" component={FormulasScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
