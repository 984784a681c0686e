import { WEEKDAYS, timeSchema } from '@hearthday/protocol';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import NotFound from '../../src/components/common/NotFound';
import EditSlotForm from '../../src/components/timetable/EditSlotForm';
import NewSlotForm from '../../src/components/timetable/NewSlotForm';
import { useRouteTimetable } from '../../src/hooks/useSharing';

const DEFAULT_START = '08:00';

export default function SlotFormScreen() {
  const { slotId, weekday, start } = useLocalSearchParams();
  // The value at mount: a sync while the form is open must not replace or unmount it.
  const [timetable] = useState(useRouteTimetable());
  const slot = timetable?.slots.find(({ id }) => id === slotId);

  if (slot) return <EditSlotForm timetable={timetable} originalSlot={slot} />;
  if (!timetable || slotId) return <NotFound />;
  return (
    <NewSlotForm
      timetable={timetable}
      initialWeekdays={WEEKDAYS.filter((value) => value === Number(weekday))}
      initialStart={v.is(timeSchema, start) ? start : DEFAULT_START}
    />
  );
}
