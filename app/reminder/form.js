import { useTranslation } from 'react-i18next';
import ChoiceField from '../../src/components/common/fields/ChoiceField';
import DateTimeField from '../../src/components/common/fields/DateTimeField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import { optionsFrom } from '../../src/components/common/optionsFrom';
import RepeatFields from '../../src/components/reminders/RepeatFields';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useServices } from '../../src/hooks/useServices';
import { REMINDER_CATEGORIES } from '../../src/rules/reminders';
import { REMINDER_LOOKS } from '../../src/theme/looks';
import { getNextFullHour } from '../../src/utils/days';

const CATEGORY_OPTIONS = optionsFrom(REMINDER_CATEGORIES, 'reminders.categories', REMINDER_LOOKS);

export default function ReminderFormScreen() {
  const { t } = useTranslation();
  const { today, time } = useServices().time.getState();
  const form = useItemForm({
    kind: 'reminders',
    parent: '/reminder',
    blank: {
      title: '',
      start: getNextFullHour(`${today}T${time}`),
      repeat: 'none',
      weekdays: [],
      monthDay: null,
      endDate: null,
      category: 'other',
    },
  });
  const { item } = form;

  return (
    <FormScreen form={form} title={t(item ? 'reminders.edit' : 'reminders.new')} name={item?.title}>
      <TextField
        label={t('reminders.fields.title')}
        placeholder={t('reminders.fields.titleExample')}
        autoFocus={!item}
        {...form.field('title')}
      />
      <DateTimeField
        dateLabel={t('reminders.fields.date')}
        timeLabel={t('reminders.fields.time')}
        {...form.field('start')}
      />
      <RepeatFields form={form} />
      <ChoiceField
        label={t('reminders.fields.category')}
        options={CATEGORY_OPTIONS}
        {...form.field('category')}
      />
    </FormScreen>
  );
}
