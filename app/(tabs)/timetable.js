import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import AddButton from '../../src/components/common/AddButton';
import ChipChoice from '../../src/components/common/ChipChoice';
import Screen from '../../src/components/common/Screen';
import SyncStatus from '../../src/components/sharing/SyncStatus';
import NoTimetables from '../../src/components/timetable/NoTimetables';
import { openNewSlot } from '../../src/components/timetable/slotRoutes';
import TimetableActions from '../../src/components/timetable/TimetableActions';
import WeekGrid from '../../src/components/timetable/WeekGrid';
import { useHousehold } from '../../src/hooks/useHousehold';
import { useRouteTimetable } from '../../src/hooks/useSharing';
import { getTimetables } from '../../src/rules/timetables';

// The maximum height keeps the grid visible under long notices or large text.
const Header = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  max-height: 45%;
`;

export default function TimetableScreen() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const timetables = useHousehold(getTimetables);
  const timetable = useRouteTimetable() ?? timetables[0];

  if (!timetable) return <NoTimetables />;
  return (
    <Screen
      inTabs
      wide
      title={t('timetable.title')}
      actions={<TimetableActions id={timetable.id} isShared={timetable.shared} />}
    >
      <Header
        contentContainerStyle={{
          gap: space.sm,
          paddingHorizontal: space.lg,
          paddingBottom: space.md,
        }}
      >
        <ChipChoice
          scrolls
          label={t('timetable.child')}
          options={timetables.map(({ id, name, shared }) => ({
            value: id,
            label: name,
            icon: shared ? 'people' : undefined,
          }))}
          value={timetable.id}
          onChange={(id) => router.setParams({ id })}
        />
        <SyncStatus />
      </Header>
      <WeekGrid key={timetable.id} timetableId={timetable.id} slots={timetable.slots} />
      <AddButton wide label={t('timetable.slot.add')} onPress={() => openNewSlot(timetable.id)} />
    </Screen>
  );
}
