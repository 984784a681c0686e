import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { radius, space } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const LOOKS = {
  primary: { fill: 'text', tone: 'ground' },
  accent: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'sunken', tone: 'text' },
  plain: { fill: 'card', tone: 'text' },
  danger: { fill: 'danger', tone: 'onAccent' },
};

const Pill = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space('sm')};
  max-width: 100%;
  min-height: ${({ theme, $small }) => ($small ? theme.size.target : theme.size.control)}px;
  padding: ${space('sm')} ${space('lg')};
  border-radius: ${radius('lg')};
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`;

/** `look` is "primary", "accent", "secondary", "plain" or "danger". */
export default function Button({ label, icon, look = 'primary', small, busy, onPress, ...props }) {
  const { colors } = useTheme();
  const { fill, tone } = LOOKS[look];
  return (
    <Pill $fill={fill} $small={small} aria-busy={busy} onPress={() => onPress()} {...props}>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={small ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Pill>
  );
}
