import { WEEKDAYS } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import TextField from '../../src/components/common/fields/TextField';
import WeekdaysField from '../../src/components/common/fields/WeekdaysField';
import FormScreen from '../../src/components/common/FormScreen';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useServices } from '../../src/hooks/useServices';

export default function RoutineFormScreen() {
  const { t } = useTranslation();
  const { routines } = useServices();
  const form = useItemForm({
    kind: 'routines',
    parent: '/routine',
    blank: { name: '', weekdays: WEEKDAYS },
    service: { update: routines.update },
  });
  const { item } = form;

  return (
    <FormScreen
      form={form}
      title={t(item ? 'routines.edit' : 'routines.new')}
      name={item?.name}
      deleteMessage={t('routines.deleteMessage')}
    >
      <TextField
        label={t('routines.fields.name')}
        placeholder={t('routines.fields.nameExample')}
        autoFocus={!item}
        {...form.field('name')}
      />
      <WeekdaysField
        label={t('routines.fields.weekdays')}
        hint={t('routines.fields.weekdaysHint')}
        {...form.field('weekdays')}
      />
    </FormScreen>
  );
}
