import { styled } from 'styled-components/native';
import Column from './Column';

/** A `Column` on its side. With `$wrap` it runs on to further lines. */
const Row = styled(Column)`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export default Row;
