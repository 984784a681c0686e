import { styled } from 'styled-components/native';
import { color, radius, size, space } from '../../../theme/tokens';
import Column from '../Column';
import Tappable from '../Tappable';
import Text from '../Text';

const Line = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${space('md')};
  min-height: ${size('control')};
  padding: ${space('sm')} ${space('md')};
  border-radius: ${radius('sm')};
  background-color: ${color('card')};
`;

const Track = styled.View`
  width: 50px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border-radius: ${radius('pill')};
  background-color: ${({ $on }) => color($on ? 'accent' : 'outline')};
`;

const Thumb = styled.View`
  width: 24px;
  height: 24px;
  border-radius: ${radius('pill')};
  background-color: ${color('card')};
`;

/** Drawn here so that the whole row is one control: the system's switch is too small a target. */
export default function SwitchField({ label, hint, value, onChange }) {
  return (
    <Line role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Column $grow>
        <Text>{label}</Text>
        {hint && (
          <Text variant="detail" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      <Track $on={value}>
        <Thumb />
      </Track>
    </Line>
  );
}
