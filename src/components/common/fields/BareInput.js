import { TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';

const MULTILINE = { minHeight: 140, verticalAlign: 'top' };

/** A text input with no box of its own: the `InputFrame` around it shows the focus. */
export default function BareInput({ onFocusChange, ...props }) {
  const { colors, fonts, type, space, dark } = useTheme();
  const look = {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  };
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[look, props.multiline && MULTILINE]}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      {...props}
    />
  );
}
