import { styled } from 'styled-components/native';
import { radius, size } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';

const Target = styled(Tappable)`
  width: ${size('target')};
  height: ${size('target')};
  align-items: center;
  justify-content: center;
  border-radius: ${radius('pill')};
`;

export default function IconButton({ icon, label, tone, iconSize, onPress, ...props }) {
  return (
    <Target aria-label={label} onPress={() => onPress()} {...props}>
      <Icon name={icon} tone={tone} size={iconSize} />
    </Target>
  );
}
