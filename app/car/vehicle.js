import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import OdometerSummary from '../../src/components/car/OdometerSummary';
import ServiceCard from '../../src/components/car/ServiceCard';
import IconButton from '../../src/components/common/IconButton';
import ListScreen from '../../src/components/common/ListScreen';
import NotFound from '../../src/components/common/NotFound';
import { useHousehold, useRecord } from '../../src/hooks/useHousehold';
import { useToday } from '../../src/hooks/useToday';
import { servicesOf } from '../../src/rules/car';

const getServiceKey = (service) => service.item.id;
const renderService = ({ item }) => <ServiceCard service={item} />;

export default function VehicleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const household = useHousehold();
  const vehicle = useRecord('vehicles', id);
  const today = useToday();

  if (!vehicle) return <NotFound />;
  const services = servicesOf(household, vehicle, today);

  return (
    <ListScreen
      parent="/car"
      title={vehicle.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('car.edit')}
          onPress={() => router.navigate(`/car/form?id=${id}`)}
        />
      }
      header={<OdometerSummary vehicle={vehicle} hasServiceItems={services.length > 0} />}
      entries={services}
      keyOf={getServiceKey}
      renderItem={renderService}
      add={{
        label: t('car.item.add'),
        onPress: () => router.navigate(`/car/item?vehicleId=${id}`),
      }}
      empty={{
        icon: 'construct-outline',
        tint: 'blue',
        title: t('car.item.emptyTitle'),
        message: t('car.item.empty'),
      }}
    />
  );
}
