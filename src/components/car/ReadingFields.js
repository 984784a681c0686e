import { useTranslation } from 'react-i18next';
import NumberField from '../common/fields/NumberField';
import PickerField from '../common/fields/PickerField';

/** The `km` and `date` fields of the odometer form and the service log form. */
export default function ReadingFields({ form, autoFocus }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField label={t('car.fields.odometer')} autoFocus={autoFocus} {...form.field('km')} />
      <PickerField mode="date" label={t('car.fields.date')} {...form.field('date')} />
    </>
  );
}
