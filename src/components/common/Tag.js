import { styled } from 'styled-components/native';
import { radius, space } from '../../theme/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const Pill = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  padding: ${space('xs')} ${space('sm')};
  border-radius: ${radius('xs')};
  background-color: ${({ theme, $tint }) => theme.tints[$tint].wash};
`;

/** A small tinted status, such as "Overdue". */
export default function Tag({ label, icon, tint = 'stone', ...props }) {
  return (
    <Pill $gap="xs" $tint={tint} {...props}>
      {icon && <Icon name={icon} size={13} tone={tint} />}
      <Text variant="tag" tone={tint}>
        {label}
      </Text>
    </Pill>
  );
}
