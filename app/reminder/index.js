import { useStore } from 'zustand';
import ModuleListScreen from '../../src/components/common/ModuleListScreen';
import ReminderCard from '../../src/components/reminders/ReminderCard';
import NotificationsBanner from '../../src/components/shell/NotificationsBanner';
import { useHousehold } from '../../src/hooks/useHousehold';
import { useServices } from '../../src/hooks/useServices';
import { remindersInOrder } from '../../src/rules/reminders';

const getEntryKey = ({ reminder }) => reminder.id;
const renderEntry = ({ item }) => <ReminderCard {...item} />;

export default function RemindersScreen() {
  const currentTime = useStore(useServices().time);
  const entries = remindersInOrder(useHousehold(), currentTime);
  return (
    <ModuleListScreen
      moduleName="reminders"
      formHref="/reminder/form"
      header={<NotificationsBanner needed={entries.length > 0} />}
      entries={entries}
      keyOf={getEntryKey}
      renderItem={renderEntry}
    />
  );
}
