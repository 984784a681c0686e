/** Chip options shared by the gift form and the gift list's filters. */
import { GIFT_DIRECTIONS, GIFT_OCCASIONS } from '../../rules/gifts';
import { OCCASION_LOOKS } from '../../theme/looks';
import { optionsFrom } from '../common/optionsFrom';

export const DIRECTION_OPTIONS = optionsFrom(GIFT_DIRECTIONS, 'gifts.directions');

export const OCCASION_OPTIONS = optionsFrom(GIFT_OCCASIONS, 'gifts.occasions', OCCASION_LOOKS);
