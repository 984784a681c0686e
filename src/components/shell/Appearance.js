import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { i18n } from '../../i18n';
import { darkTheme, lightTheme } from '../../theme';

/** Gives its children the strings, and the theme that the system asks for. */
export default function Appearance({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
