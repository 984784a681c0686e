import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { scrollContentStyle } from './contentStyle';
import Screen from './Screen';

/** A `Screen` whose children scroll. */
export default function ScrollScreen({ children, ...screen }) {
  const theme = useTheme();
  return (
    <Screen {...screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle(theme)}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
