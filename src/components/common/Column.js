import { styled } from 'styled-components/native';

/** Stacks its children, `$gap` apart. With `$grow` it takes the room that is left. */
const Column = styled.View`
  gap: ${({ theme, $gap = 'none' }) => theme.space[$gap]}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  ${({ $grow }) => $grow && 'flex: 1; min-width: 0px;'}
`;

export default Column;
