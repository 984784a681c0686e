import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };

/** Anything that can be tapped. It shows the press, and has a role. */
export default function Tappable({ role = 'button', style, ...props }) {
  // In a browser, Space presses only buttons unless it is handled.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role={role}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...props}
    />
  );
}
