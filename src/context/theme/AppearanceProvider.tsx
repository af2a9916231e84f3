import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { ColorSchemeContext } from './ThemeContext';
import { UnitSystemContext } from './UnitSystemContext';

/** Passes the theme and unit system from the store to components, which do not read the store. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useAppSelector(state => state.settings.theme);
  const unitSystem = useAppSelector(state => state.settings.unitSystem);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <UnitSystemContext value={unitSystem}>{children}</UnitSystemContext>
    </ColorSchemeContext>
  );
}
