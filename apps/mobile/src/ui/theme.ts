import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Colors, type Ground } from './tokens';

export type Scheme = keyof typeof PALETTES;

export const SchemeContext = createContext<Scheme>('light');
export const GroundContext = createContext<Ground>('page');

/** Read once, at the root: on the web every caller would add a media-query listener of its own. */
export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The colours of the ground that the caller stands on, or of the one it names. */
export function useColors(ground?: Ground): Colors {
  const inherited = use(GroundContext);
  return PALETTES[use(SchemeContext)][ground ?? inherited];
}
