import { Text as NativeText } from 'react-native';
import { useTheme } from 'styled-components/native';
import { toneColor } from '../../theme/tokens';

/** Text in a `variant` of the type scale and a `tone`. With `level` it is a heading. */
export default function Text({ variant = 'body', tone = 'text', align, level, style, ...props }) {
  const theme = useTheme();
  const look = { color: toneColor(theme, tone), textAlign: align, flexShrink: 1 };
  const heading = level && { role: 'heading', 'aria-level': level };
  return <NativeText {...heading} {...props} style={[theme.type[variant], look, style]} />;
}
