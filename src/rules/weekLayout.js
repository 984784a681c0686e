/** Positions a week's slots on the grid, in minutes since midnight and side-by-side lanes. */
import { WEEKDAYS } from '@hearthday/protocol';
import { minutesOf } from '../utils/days';

const DEFAULT_START_HOUR = 8;
const MIN_HOUR_COUNT = 10;
const MAX_LEADING_HOURS = 3;
const HOURS_PER_DAY = 24;
// A shorter slot is drawn with this duration so that it stays legible and tappable.
const MIN_BLOCK_MINUTES = 30;

function createBlock(slot) {
  const startMinute = Math.min(minutesOf(slot.start), HOURS_PER_DAY * 60 - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(minutesOf(slot.end), startMinute + MIN_BLOCK_MINUTES);
  return { slot, startMinute, endMinute };
}

/** Partitions `blocks`, sorted by start, into groups connected by overlap. */
function groupOverlappingBlocks(blocks) {
  const groups = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) groups.push([]);
    groups.at(-1).push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

/** Gives each block of an overlap `group` the first lane that is free at its start. */
function assignLanes(group) {
  const laneEndMinutes = [];
  const blocks = group.map((block) => {
    const freeIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = block.endMinute;
    return { ...block, laneIndex };
  });
  return blocks.map((block) => ({ ...block, laneCount: laneEndMinutes.length }));
}

function getHourRange(blocks) {
  if (blocks.length === 0) {
    return { startHour: DEFAULT_START_HOUR, endHour: DEFAULT_START_HOUR + MIN_HOUR_COUNT };
  }
  const firstHour = Math.floor(Math.min(...blocks.map((block) => block.startMinute)) / 60);
  // One extra hour leaves an empty cell to tap after the last slot.
  const lastHour = Math.min(
    HOURS_PER_DAY,
    Math.ceil(Math.max(...blocks.map((block) => block.endMinute)) / 60) + 1,
  );
  // A short range is padded mostly at its end, so the first slot is visible without scrolling.
  const paddedStartHour = Math.max(
    DEFAULT_START_HOUR,
    firstHour - MAX_LEADING_HOURS,
    lastHour - MIN_HOUR_COUNT,
  );
  const startHour = Math.min(firstHour, paddedStartHour);
  const endHour = Math.min(HOURS_PER_DAY, Math.max(lastHour, startHour + MIN_HOUR_COUNT));
  return { startHour, endHour };
}

/**
 * Takes `slots` sorted by start time. Returns the `hours` to display and seven `days`, each with
 * its `blocks`: `{slot, startMinute, endMinute, laneIndex, laneCount}`.
 */
export function computeWeekLayout(slots) {
  const blocks = slots.map(createBlock);
  const { startHour, endHour } = getHourRange(blocks);
  return {
    hours: Array.from({ length: endHour - startHour }, (_, index) => startHour + index),
    days: WEEKDAYS.map((weekday) => {
      const dayBlocks = blocks.filter(({ slot }) => slot.weekday === weekday);
      return { weekday, blocks: groupOverlappingBlocks(dayBlocks).flatMap(assignLanes) };
    }),
  };
}
