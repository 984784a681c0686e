/** Grid dimensions in pixels. Each day is wide enough for the longest word of its subjects. */
const MIN_TARGET_SIZE = 44;
const MAX_LANE_WIDTH = 92;
const MIN_HOUR_HEIGHT = 58;
const AXIS_WIDTH = 28;
const BLOCK_HORIZONTAL_INSETS = 7;
const PICKUP_BADGE_WIDTH = 43;
const FIRST_FULL_WIDTH_CHARACTER = '\u1100';

/** An estimate for Work Sans at 12 px: React Native cannot measure text before layout. */
function estimateCharacterWidth(character) {
  if (character >= FIRST_FULL_WIDTH_CHARACTER || /[mwMW]/.test(character)) return 12;
  if (/[fijlrtI]/.test(character)) return 4.6;
  return /[A-Z]/.test(character) ? 8.4 : 7.2;
}

export const sumWidths = (widths) => widths.reduce((total, width) => total + width, 0);

function getRequiredDayWidth({ slot, laneCount }) {
  const wordWidths = slot.subject
    .split(' ')
    .map((word) => sumWidths([...word].map(estimateCharacterWidth)));
  const contentWidth = Math.max(...wordWidths, slot.pickupTime ? PICKUP_BADGE_WIDTH : 0);
  const laneWidth = Math.max(MIN_TARGET_SIZE, Math.ceil(contentWidth) + BLOCK_HORIZONTAL_INSETS);
  return laneCount * Math.min(MAX_LANE_WIDTH, laneWidth);
}

/** Takes a `computeWeekLayout` result. The shortest block is at least one touch target high. */
export function computeGridSizes({ days }, fontScale) {
  const durations = days.flatMap(({ blocks }) =>
    blocks.map((block) => block.endMinute - block.startMinute),
  );
  const requiredHourHeight = Math.ceil((MIN_TARGET_SIZE * 60) / Math.min(...durations));
  return {
    axisWidth: AXIS_WIDTH * fontScale,
    hourHeight: Math.max(MIN_HOUR_HEIGHT, requiredHourHeight) * fontScale,
    dayWidths: days.map(
      ({ blocks }) => Math.max(MIN_TARGET_SIZE, ...blocks.map(getRequiredDayWidth)) * fontScale,
    ),
  };
}
