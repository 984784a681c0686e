import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import Row from './Row';

/** Chips that wrap or, with `scrolls`, run in one line to the screen's edges. */
export default function ChipRow({ scrolls, ...props }) {
  const margin = useTheme().space.lg;
  const chips = <Row $gap="sm" $wrap={!scrolls} {...props} />;
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -margin, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: margin }}
    >
      {chips}
    </ScrollView>
  );
}
