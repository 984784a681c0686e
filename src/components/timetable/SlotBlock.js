import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { useWindowDimensions } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { formatBareTime } from '../../i18n/format';
import { formatSlotAccessibilityLabel } from '../../i18n/slots';
import { SLOT_LOOKS } from '../../theme/looks';
import { color, radius } from '../../theme/tokens';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import { openSlot } from './slotRoutes';

const VERTICAL_INSETS = 8;
const MAX_SUBJECT_LINES = 3;

const Block = styled(Tappable)`
  position: absolute;
  padding: 3px 2px;
  overflow: hidden;
  border-width: 1px;
  border-style: ${({ $isPending }) => ($isPending ? 'dashed' : 'solid')};
  border-color: ${({ $isPending }) => color($isPending ? 'text' : 'card')};
  border-radius: ${radius('xs')};
  background-color: ${({ theme, $tint }) => theme.tints[$tint].wash};
`;

const PickupBadge = styled(Row)`
  justify-content: center;
  margin-top: auto;
  border-radius: 6px;
  background-color: ${({ theme, $tint }) => theme.tints[$tint].ink};
`;

/** A `slot` on the grid. The icon row is omitted when `height` leaves one line for the subject. */
function SlotBlock({ slot, top, height, laneIndex, laneCount }) {
  const { icon, tint } = SLOT_LOOKS[slot.kind];
  const lineHeight = useTheme().type.tag.lineHeight * useWindowDimensions().fontScale;
  const lineCount = Math.floor((height - VERTICAL_INSETS) / lineHeight) - (slot.pickupTime ? 1 : 0);
  const hasIconRow = lineCount > 1;
  const laneWidthPercent = 100 / laneCount;

  return (
    <Block
      $tint={tint}
      $isPending={slot.pending}
      style={{
        top,
        height,
        left: `${laneIndex * laneWidthPercent}%`,
        width: `${laneWidthPercent}%`,
      }}
      aria-label={formatSlotAccessibilityLabel(slot)}
      onPress={() => openSlot(slot)}
    >
      {hasIconRow && (
        <Row $gap="xs">
          <Icon name={icon} size={13} tone={tint} />
          {slot.pending && <Icon name="cloud-upload-outline" size={13} />}
        </Row>
      )}
      <Text
        variant="tag"
        tone={tint}
        numberOfLines={hasIconRow ? Math.min(MAX_SUBJECT_LINES, lineCount - 1) : 1}
      >
        {slot.subject}
      </Text>
      {slot.pickupTime && (
        <PickupBadge $tint={tint}>
          <Icon name="car" size={11} tone="card" />
          <Text variant="tag" tone="card" numberOfLines={1}>
            {formatBareTime(slot.pickupTime)}
          </Text>
        </PickupBadge>
      )}
    </Block>
  );
}

export default memo(SlotBlock, isEqual);
