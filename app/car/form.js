import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NumberField from '../../src/components/common/fields/NumberField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useServices } from '../../src/hooks/useServices';
import { LINKS } from '../../src/rules/links';

export default function VehicleFormScreen() {
  const { t } = useTranslation();
  const { car } = useServices();
  const form = useItemForm({
    kind: 'vehicles',
    parent: '/car',
    blank: { name: '', odometerKm: null },
    service: { add: car.addVehicle, update: car.renameVehicle },
    onAdded: (vehicleId) => router.replace(LINKS.vehicle(vehicleId)),
    onRemoved: () => router.dismissTo('/car'),
  });
  const { item } = form;

  return (
    <FormScreen
      form={form}
      title={t(item ? 'car.edit' : 'car.new')}
      name={item?.name}
      deleteMessage={t('car.deleteMessage')}
    >
      <TextField
        label={t('car.fields.name')}
        placeholder={t('car.fields.vehicleExample')}
        autoFocus={!item}
        {...form.field('name')}
      />
      {!item && <NumberField label={t('car.fields.odometer')} {...form.field('odometerKm')} />}
    </FormScreen>
  );
}
