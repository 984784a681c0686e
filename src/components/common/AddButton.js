import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';
import { color, radius, size, space } from '../../theme/tokens';
import Icon from './Icon';
import Tappable from './Tappable';

const Corner = styled.View`
  position: absolute;
  bottom: ${space('lg')};
  width: 100%;
  max-width: ${({ $wide }) => ($wide ? '100%' : size('content'))};
  align-self: center;
  align-items: flex-end;
  padding-right: ${space('lg')};
`;

const Disc = styled(Tappable)`
  width: ${size('addButton')};
  height: ${size('addButton')};
  align-items: center;
  justify-content: center;
  border-radius: ${radius('pill')};
  background-color: ${color('accent')};
`;

const styles = StyleSheet.create({
  // On the web, "box-none" works only from a style sheet.
  seeThrough: { pointerEvents: 'box-none' },
  raised: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)' },
});

/** The round button that floats over the bottom corner of its parent. */
export default function AddButton({ label, wide, onPress }) {
  return (
    <Corner $wide={wide} style={styles.seeThrough}>
      <Disc aria-label={label} style={styles.raised} onPress={() => onPress()}>
        <Icon name="add" size={30} tone="onAccent" />
      </Disc>
    </Corner>
  );
}
