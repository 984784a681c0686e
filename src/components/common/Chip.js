import { styled } from 'styled-components/native';
import { color, radius, size, space } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const Pill = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space('xs')};
  min-width: ${size('target')};
  min-height: ${size('target')};
  flex-shrink: 1;
  padding: ${space('xs')} ${space('md')};
  border: 1px solid ${color('line')};
  border-radius: ${radius('lg')};
  background-color: ${({ $chosen }) => color($chosen ? 'text' : 'card')};
`;

export default function Chip({ label, icon, tint = 'text', chosen, ...props }) {
  return (
    <Pill $chosen={chosen} {...props}>
      {icon && <Icon name={icon} size={16} tone={chosen ? 'ground' : tint} />}
      <Text variant="label" tone={chosen ? 'ground' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Pill>
  );
}
