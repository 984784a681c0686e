import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';
import { useRouteTimetable } from '../../src/hooks/useSharing';
import { formatChangeTitle } from '../../src/i18n/slotChanges';
import { LINKS } from '../../src/rules/links';
import { SCHEMAS } from '../../src/rules/schemas';

export default function TimetableFormScreen() {
  const { t } = useTranslation();
  const { timetables } = useServices();
  const { id } = useLocalSearchParams();
  // The value at mount, so that the screen does not change while it closes after a deletion.
  const [timetable] = useState(useRouteTimetable());
  const form = useForm({
    schema: SCHEMAS.timetables.form,
    parent: '/timetable',
    initial: { name: timetable?.name ?? '' },
    save: ({ name }) =>
      timetable ? timetables.renameTimetable(id, name) : timetables.addTimetable(name),
    remove: timetable?.owned ? () => timetables.deleteTimetable(id) : undefined,
    onSaved: (addedId) => router.dismissTo(LINKS.timetable(id ?? addedId)),
  });

  if (id && !timetable) return <NotFound />;
  return (
    <FormScreen
      form={form}
      title={t(timetable ? 'timetable.edit' : 'timetable.new')}
      name={timetable && formatChangeTitle(timetable.name)}
      deleteMessage={t(
        timetable?.shared ? 'timetable.deleteSharedMessage' : 'timetable.deleteMessage',
      )}
    >
      <TextField
        autoFocus={!timetable}
        autoCapitalize="words"
        label={t('timetable.childName')}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
    </FormScreen>
  );
}
