import ModuleListScreen from '../../src/components/common/ModuleListScreen';
import RoutineCard from '../../src/components/routines/RoutineCard';
import { useRecordsByName } from '../../src/hooks/useRecordsByName';

const renderRoutine = ({ item }) => <RoutineCard routine={item} />;

export default function RoutinesScreen() {
  const routines = useRecordsByName('routines');
  return (
    <ModuleListScreen
      moduleName="routines"
      formHref="/routine/form"
      visibleRowCount={5}
      entries={routines}
      renderItem={renderRoutine}
    />
  );
}
