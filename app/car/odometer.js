import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import LatestReading from '../../src/components/car/LatestReading';
import ReadingFields from '../../src/components/car/ReadingFields';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useForm } from '../../src/hooks/useForm';
import { useRecord } from '../../src/hooks/useHousehold';
import { useServices } from '../../src/hooks/useServices';
import { useToday } from '../../src/hooks/useToday';
import { LINKS } from '../../src/rules/links';
import { readingForm } from '../../src/rules/schemas/car';

export default function OdometerFormScreen() {
  const { t } = useTranslation();
  const { car } = useServices();
  const { vehicleId } = useLocalSearchParams();
  const vehicle = useRecord('vehicles', vehicleId);
  const today = useToday();
  const form = useForm({
    schema: readingForm,
    parent: LINKS.vehicle(vehicleId),
    initial: { km: null, date: today },
    save: (reading) => car.recordReading(vehicleId, reading),
  });

  if (!vehicle) return <NotFound />;
  return (
    <FormScreen form={form} title={t('car.updateOdometer')}>
      <ReadingFields autoFocus form={form} />
      <LatestReading vehicle={vehicle} />
    </FormScreen>
  );
}
