import { styled } from 'styled-components/native';
import { color, radius } from '../../theme/tokens';
import Card from './Card';

/** The dark card that heads a list. Its text takes the `…OnSummary` tones. */
const SummaryCard = styled(Card)`
  border-radius: ${radius('lg')};
  background-color: ${color('summary')};
`;

export default SummaryCard;
