import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'styled-components/native';
import { toneColor } from '../../theme/tokens';

/** Decorative: whatever holds it carries the name. */
export default function Icon({ name, size = 22, tone = 'text' }) {
  return <Ionicons aria-hidden name={name} size={size} color={toneColor(useTheme(), tone)} />;
}
