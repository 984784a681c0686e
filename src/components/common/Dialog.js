import { Modal } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { color, radius, space } from '../../theme/tokens';
import Text from './Text';

const Scrim = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${space('lg')};
  background-color: ${color('scrim')};
`;

const Panel = styled.ScrollView`
  flex-grow: 0;
  width: 100%;
  max-width: 400px;
  max-height: 85%;
  border-radius: ${radius('lg')};
  background-color: ${color('card')};
`;

/** A modal dialog, visible while it is mounted. */
export default function Dialog({ title, onClose, children }) {
  const theme = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim>
        <Panel contentContainerStyle={{ padding: theme.space.xl, gap: theme.space.md }}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {children}
        </Panel>
      </Scrim>
    </Modal>
  );
}
