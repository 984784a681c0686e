import { styled } from 'styled-components/native';
import Icon from './Icon';

const Tile = styled.View`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => Math.round($size / 3)}px;
  background-color: ${({ theme, $tint }) => theme.tints[$tint].wash};
`;

export default function IconTile({ icon, tint, size = 44 }) {
  return (
    <Tile $size={size} $tint={tint}>
      <Icon name={icon} size={size / 2} tone={tint} />
    </Tile>
  );
}
