import { WEEKDAYS } from '@hearthday/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ChipChoice from '../../src/components/common/ChipChoice';
import ListScreen from '../../src/components/common/ListScreen';
import NotFound from '../../src/components/common/NotFound';
import { getWeekdayOptions } from '../../src/components/common/weekdayOptions';
import SyncStatus from '../../src/components/sharing/SyncStatus';
import SlotCard from '../../src/components/timetable/SlotCard';
import { openNewSlot } from '../../src/components/timetable/slotRoutes';
import { useRouteTimetable } from '../../src/hooks/useSharing';
import { formatWeekday } from '../../src/i18n/format';
import { MODULE_LOOKS } from '../../src/theme/looks';

const renderSlot = ({ item }) => <SlotCard slot={item} />;

export default function TimetableDayScreen() {
  const { t } = useTranslation();
  const timetable = useRouteTimetable();
  const weekday = Number(useLocalSearchParams().weekday);

  if (!timetable || !WEEKDAYS.includes(weekday)) return <NotFound />;
  const day = formatWeekday(weekday, 'long');

  return (
    <ListScreen
      parent="/timetable"
      title={t('timetable.day.title', { name: timetable.name, day })}
      header={
        <>
          <ChipChoice
            scrolls
            label={t('timetable.fields.weekday')}
            options={getWeekdayOptions()}
            value={weekday}
            onChange={(newWeekday) => router.setParams({ weekday: newWeekday })}
          />
          <SyncStatus />
        </>
      }
      entries={timetable.slots.filter((slot) => slot.weekday === weekday)}
      renderItem={renderSlot}
      add={{
        label: t('timetable.slot.add'),
        onPress: () => openNewSlot(timetable.id, { weekday }),
      }}
      empty={{
        ...MODULE_LOOKS.timetable,
        title: t('timetable.day.emptyTitle', { day }),
        message: t('timetable.day.empty'),
      }}
    />
  );
}
