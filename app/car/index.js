import VehicleCard from '../../src/components/car/VehicleCard';
import ModuleListScreen from '../../src/components/common/ModuleListScreen';
import { useRecordsByName } from '../../src/hooks/useRecordsByName';

const renderVehicle = ({ item }) => <VehicleCard vehicle={item} />;

export default function VehiclesScreen() {
  const vehicles = useRecordsByName('vehicles');
  return (
    <ModuleListScreen
      moduleName="car"
      formHref="/car/form"
      entries={vehicles}
      renderItem={renderVehicle}
    />
  );
}
