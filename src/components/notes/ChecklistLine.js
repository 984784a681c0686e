import { styled } from 'styled-components/native';
import { size, space } from '../../theme/tokens';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';

const LineCheckbox = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space('sm')};
  min-height: ${size('target')};
  padding: ${space('xs')} ${space('md')};
`;

const STRIKETHROUGH = { textDecorationLine: 'line-through' };

/** One checklist `line` as a checkbox. Other props go to its `Text`. */
export default function ChecklistLine({ line, onChange, ...textProps }) {
  const { text, done } = line;
  return (
    <LineCheckbox role="checkbox" aria-checked={done} onPress={() => onChange(!done)}>
      <Icon name={done ? 'checkbox' : 'square-outline'} tone={done ? 'green' : 'outline'} />
      <Text tone={done ? 'muted' : 'text'} style={done && STRIKETHROUGH} {...textProps}>
        {text}
      </Text>
    </LineCheckbox>
  );
}
