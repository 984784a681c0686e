import { styled } from 'styled-components/native';
import { space } from '../../theme/tokens';
import Button from './Button';
import Column from './Column';
import IconTile from './IconTile';
import Text from './Text';

const Box = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: ${space('xxl')} ${space('lg')};
`;

/** Says why there is nothing here. `action` holds the props of the `Button` that comes next. */
export default function EmptyState({ icon, tint = 'ember', title, message, action }) {
  return (
    <Box $gap="lg" $align="center">
      <IconTile icon={icon} tint={tint} size={72} />
      <Column $gap="sm">
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button look="accent" {...action} />}
    </Box>
  );
}
