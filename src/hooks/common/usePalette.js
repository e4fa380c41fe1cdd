import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../../utils/theme.js';

/** Holds the user's override, `light` or `dark`, or null to follow the system. */
export const ColorSchemeContext = createContext(null);

export function useActiveColorScheme() {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useContext(ColorSchemeContext) ?? systemScheme;
}

export function usePalette() {
  return PALETTES[useActiveColorScheme()];
}
