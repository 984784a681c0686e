import { useTranslation } from 'react-i18next';
import DateTimeField from '../../src/components/common/fields/DateTimeField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import ChecklistField from '../../src/components/notes/ChecklistField';
import PhotoField from '../../src/components/notes/PhotoField';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useServices } from '../../src/hooks/useServices';
import { noteTitle } from '../../src/i18n/notes';

export default function NoteFormScreen() {
  const { t } = useTranslation();
  const { notes } = useServices();
  const form = useItemForm({
    kind: 'notes',
    parent: '/note',
    blank: { text: '', photoPath: null, pickedUri: null, reminderAt: null, checklist: null },
    service: notes,
  });
  const { item } = form;

  return (
    <FormScreen
      form={form}
      title={t(item ? 'notes.edit' : 'notes.new')}
      name={item && noteTitle(item)}
    >
      {form.values.checklist && <ChecklistField {...form.field('checklist')} />}
      <TextField
        multiline
        label={t('notes.fields.text')}
        autoFocus={!item}
        {...form.field('text')}
      />
      <PhotoField form={form} />
      <DateTimeField
        optional
        dateLabel={t('notes.fields.reminderDate')}
        timeLabel={t('notes.fields.reminderTime')}
        {...form.field('reminderAt')}
      />
    </FormScreen>
  );
}
