import { styled } from 'styled-components/native';
import { color, radius, size } from '../../../theme/tokens';

function borderColor({ $invalid, $focused, $quiet }) {
  if ($invalid) return color('danger');
  if ($focused) return color('text');
  return color($quiet ? 'line' : 'outline');
}

/** The box around an input. The border thickens on focus, and the padding gives way to it. */
const InputFrame = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${size('control')};
  border: ${({ $focused }) => ($focused ? 2 : 1)}px solid ${borderColor};
  padding: ${({ $focused }) => ($focused ? 0 : 1)}px;
  border-radius: ${radius('sm')};
  background-color: ${color('card')};
`;

export default InputFrame;
