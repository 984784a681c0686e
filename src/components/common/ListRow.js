import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { radius, space } from '../../theme/tokens';
import Column from './Column';
import IconTile from './IconTile';
import Tappable from './Tappable';
import Text from './Text';

const Line = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space('md')};
  padding: ${space('md')};
  border-radius: ${radius('md')};
`;

const STRUCK = { textDecorationLine: 'line-through' };

/** An icon tile, a title with `detail` and `children` under it, then `trailing`. */
export default function ListRow({ icon, tint, title, detail, done, trailing, children, ...props }) {
  return (
    <Line as={props.onPress ? Tappable : View} {...props}>
      {icon && <IconTile icon={icon} tint={tint} />}
      <Column $grow $gap="xs">
        <Text variant="strong" tone={done ? 'muted' : 'text'} style={done && STRUCK}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Line>
  );
}
