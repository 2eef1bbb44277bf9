import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useStore} from 'zustand';
import {useRuntime} from '../hooks/useRuntime';
import {getAppearance} from './appearance';
import {createPaperTheme} from './libraryThemes';
import {createTheme, ThemeContext} from './theme';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const {color_scheme, text_scale} = useStore(getAppearance(useRuntime()));
  const systemColorScheme = useColorScheme();
  const {fontScale, width, height} = useWindowDimensions();
  const isDark = (color_scheme === 'system' ? systemColorScheme : color_scheme) === 'dark';
  const theme = useMemo(
    () =>
      createTheme({
        isDark,
        minTextScale: text_scale,
        systemFontScale: fontScale,
        windowWidth: width,
        windowHeight: height,
      }),
    [isDark, text_scale, fontScale, width, height],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
