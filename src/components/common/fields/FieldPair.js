import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import Row from '../Row';

const Half = styled.View`
  flex: 1 1 ${({ $minWidth }) => $minWidth}px;
`;

/** Two fields side by side, or stacked where each would get less than `minWidth`. */
export default function FieldPair({ minWidth = 150, children: [first, second] }) {
  const needed = minWidth * useWindowDimensions().fontScale;
  return (
    <Row $wrap $gap="md" $align="flex-start">
      <Half $minWidth={needed}>{first}</Half>
      <Half $minWidth={needed}>{second}</Half>
    </Row>
  );
}
