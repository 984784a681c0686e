import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import ModuleListScreen from '../../src/components/common/ModuleListScreen';
import NoteCard from '../../src/components/notes/NoteCard';
import NotificationsBanner from '../../src/components/shell/NotificationsBanner';
import { useRecords } from '../../src/hooks/useHousehold';
import { ascending } from '../../src/utils/order';

const TWO_COLUMN_MIN_WIDTH = 280;

const compareNewestFirst = (a, b) => ascending(b.createdAt, a.createdAt) || ascending(a.id, b.id);

export default function NotesScreen() {
  const notes = useRecords('notes');
  const sortedNotes = useMemo(() => [...notes].sort(compareNewestFirst), [notes]);
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH * fontScale;

  return (
    <ModuleListScreen
      moduleName="notes"
      formHref="/note/form"
      header={<NotificationsBanner needed={notes.some((note) => note.reminderAt !== null)} />}
      columns={hasTwoColumns ? 2 : 1}
      visibleRowCount={4}
      entries={sortedNotes}
      renderItem={({ item }) => <NoteCard note={item} isHalfWidth={hasTwoColumns} />}
    />
  );
}
