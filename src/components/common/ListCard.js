import { styled } from 'styled-components/native';
import { color, radius, space } from '../../theme/tokens';
import ListRow from './ListRow';
import Row from './Row';

const Surface = styled(Row)`
  padding-right: ${({ $controlled }) => space($controlled ? 'sm' : 'none')};
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

const GROW = { flex: 1 };

/** A `ListRow` on a card of its own. `control`, such as a check circle, is tapped separately. */
export default function ListCard({ control, ...row }) {
  return (
    <Surface $controlled={Boolean(control)}>
      <ListRow style={GROW} {...row} />
      {control}
    </Surface>
  );
}
