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
  max-width: 280px;
  padding: ${space('xs')} ${({ $isCompact }) => space($isCompact ? 'xs' : 'md')};
  border: 1px solid ${color('line')};
  border-radius: ${radius('lg')};
  background-color: ${({ $isSelected }) => color($isSelected ? 'text' : 'card')};
`;

/** With `isCompact`, seven chips with short labels fit on one line of a 390 px screen. */
export default function Chip({ label, icon, tint = 'text', isSelected, isCompact, ...props }) {
  return (
    <Pill $isSelected={isSelected} $isCompact={isCompact} {...props}>
      {icon && <Icon name={icon} size={16} tone={isSelected ? 'ground' : tint} />}
      <Text variant="label" tone={isSelected ? 'ground' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Pill>
  );
}
