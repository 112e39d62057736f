import { PaperProvider } from 'react-native-paper';

export const ThemeHost = PaperProvider;
