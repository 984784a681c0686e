import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NumberField from '../../src/components/common/fields/NumberField';
import PickerField from '../../src/components/common/fields/PickerField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useRecord } from '../../src/hooks/useHousehold';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useServices } from '../../src/hooks/useServices';
import { useToday } from '../../src/hooks/useToday';
import { LINKS } from '../../src/rules/links';

export default function ServiceItemFormScreen() {
  const { t } = useTranslation();
  const { car } = useServices();
  const { vehicleId } = useLocalSearchParams();
  const vehicle = useRecord('vehicles', vehicleId);
  const today = useToday();
  const form = useItemForm({
    kind: 'serviceItems',
    parent: LINKS.vehicle(vehicleId),
    blank: {
      name: '',
      intervalKm: null,
      intervalMonths: null,
      lastDate: today,
      lastKm: vehicle?.odometerKm,
    },
    service: {
      add: (fields) => car.addServiceItem(vehicleId, fields),
      update: car.updateServiceItem,
    },
  });
  const { item } = form;

  if (!vehicle) return <NotFound />;
  return (
    <FormScreen form={form} title={t(item ? 'car.item.edit' : 'car.item.new')} name={item?.name}>
      <TextField
        label={t('car.fields.name')}
        placeholder={t('car.fields.itemExample')}
        autoFocus={!item}
        {...form.field('name')}
      />
      <NumberField label={t('car.fields.intervalKm')} {...form.field('intervalKm')} />
      <NumberField
        label={t('car.fields.intervalMonths')}
        hint={t('car.fields.intervalHint')}
        {...form.field('intervalMonths')}
      />
      <PickerField mode="date" label={t('car.fields.lastDate')} {...form.field('lastDate')} />
      <NumberField label={t('car.fields.lastKm')} {...form.field('lastKm')} />
    </FormScreen>
  );
}
