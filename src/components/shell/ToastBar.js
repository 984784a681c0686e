import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useStore } from 'zustand';
import { KeyboardStickyView } from '../../device/keyboard';
import { useServices } from '../../hooks/useServices';
import { color, radius, size, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

const DURATION_MS = { info: 4000, error: 8000 };
// Clears the tab bar and the add button above it.
const BOTTOM_OFFSET = 148;

const Anchor = styled(KeyboardStickyView)`
  position: absolute;
  right: ${space('lg')};
  left: ${space('lg')};
  align-items: center;
`;

const Bar = styled(Row)`
  max-width: ${size('content')};
  padding: ${space('md')} ${space('lg')};
  border-radius: ${radius('md')};
  background-color: ${color('text')};
`;

/** Displays the latest `notices.tell` text for `DURATION_MS`, above the keyboard if it is open. */
export default function ToastBar() {
  const { notices } = useServices();
  const toast = useStore(notices, (state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(notices.clearToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [notices, toast]);

  return (
    <Anchor role="status" style={{ bottom: bottom + BOTTOM_OFFSET, pointerEvents: 'none' }}>
      {toast && (
        <Bar $gap="sm">
          <Icon
            name={toast.tone === 'error' ? 'alert-circle' : 'information-circle'}
            tone="ground"
          />
          <Text variant="label" tone="ground">
            {toast.text}
          </Text>
        </Bar>
      )}
    </Anchor>
  );
}
