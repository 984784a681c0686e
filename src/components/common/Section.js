import { styled } from 'styled-components/native';
import { space } from '../../theme/tokens';
import Card from './Card';
import Column from './Column';
import Text from './Text';

const RowGroup = styled(Card)`
  padding: ${space('xs')};
`;

/** A titled part of a screen. With `grouped`, its `ListRow`s share one card. */
export default function Section({ title, grouped, children }) {
  return (
    <Column $gap="sm">
      <Text variant="label" tone="muted" level={2}>
        {title}
      </Text>
      {grouped ? <RowGroup>{children}</RowGroup> : children}
    </Column>
  );
}
