import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ReadingFields from '../../src/components/car/ReadingFields';
import ChoiceField from '../../src/components/common/fields/ChoiceField';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useForm } from '../../src/hooks/useForm';
import { useHousehold, useRecord } from '../../src/hooks/useHousehold';
import { useServices } from '../../src/hooks/useServices';
import { useToday } from '../../src/hooks/useToday';
import { servicesOf } from '../../src/rules/car';
import { LINKS } from '../../src/rules/links';
import { serviceLogForm } from '../../src/rules/schemas/car';

export default function ServiceLogFormScreen() {
  const { t } = useTranslation();
  const { car } = useServices();
  const { vehicleId, serviceItemId } = useLocalSearchParams();
  const household = useHousehold();
  const vehicle = useRecord('vehicles', vehicleId);
  const today = useToday();
  const services = vehicle ? servicesOf(household, vehicle, today) : [];
  const form = useForm({
    schema: serviceLogForm,
    parent: LINKS.vehicle(vehicleId),
    initial: {
      serviceItemId: serviceItemId ?? services[0]?.item.id,
      km: vehicle?.odometerKm,
      date: today,
    },
    save: car.logService,
  });

  if (services.length === 0) return <NotFound />;
  return (
    <FormScreen form={form} title={t('car.logService')}>
      <ChoiceField
        label={t('car.fields.serviceItem')}
        options={services.map(({ item }) => ({ value: item.id, label: item.name }))}
        {...form.field('serviceItemId')}
      />
      <ReadingFields form={form} />
    </FormScreen>
  );
}
