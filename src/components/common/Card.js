import { styled } from 'styled-components/native';
import { color, radius, space } from '../../theme/tokens';
import Column from './Column';

const Card = styled(Column)`
  padding: ${space('lg')};
  border-radius: ${radius('md')};
  background-color: ${color('card')};
`;

export default Card;
