import { router } from 'expo-router';

const openSlotForm = (params) => router.navigate({ pathname: '/timetable/slot', params });

export const openSlot = (slot) => openSlotForm({ id: slot.timetableId, slotId: slot.id });

/** `defaults` may preset the new slot's `weekday` and `start`. */
export const openNewSlot = (timetableId, defaults) =>
  openSlotForm({ id: timetableId, ...defaults });
