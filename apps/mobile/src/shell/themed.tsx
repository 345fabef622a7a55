import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useBrowserTextZoom } from '@/ui/browser-text-size';
import { TextZoomContext } from '@/ui/text-zoom';
import { SchemeContext, useSystemScheme, type Scheme } from '@/ui/theme';
import { PALETTES } from '@/ui/tokens';

/** The navigators paint this ground behind screens in transition. */
function navigationTheme(scheme: Scheme): Theme {
  const { canvas } = PALETTES[scheme].page;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: canvas, card: canvas },
  };
}

/** Follows the device's settings for light or dark, and for the size of text. */
export function Themed({ children }: { children: ReactNode }): ReactNode {
  const scheme = useSystemScheme();
  const textZoom = useBrowserTextZoom();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar />
      <TextZoomContext value={textZoom}>
        <ThemeProvider value={theme}>{children}</ThemeProvider>
      </TextZoomContext>
    </SchemeContext>
  );
}
