import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../src/components/common/fields/ChoiceField';
import PickerField from '../../src/components/common/fields/PickerField';
import SwitchField from '../../src/components/common/fields/SwitchField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import { optionsFrom } from '../../src/components/common/optionsFrom';
import CountdownPreview from '../../src/components/countdowns/CountdownPreview';
import ReminderOffsetField from '../../src/components/countdowns/ReminderOffsetField';
import { useItemForm } from '../../src/hooks/useItemForm';
import { COUNTDOWN_CATEGORIES, countsYears } from '../../src/rules/countdowns';
import { COUNTDOWN_LOOKS } from '../../src/theme/looks';

const CATEGORIES = optionsFrom(COUNTDOWN_CATEGORIES, 'countdowns.categories', COUNTDOWN_LOOKS);

const BLANK = {
  title: '',
  date: null,
  category: 'other',
  repeatYearly: false,
  yearUnknown: false,
  remindDaysBefore: null,
};

export default function CountdownFormScreen() {
  const { t } = useTranslation();
  const form = useItemForm({ kind: 'countdowns', blank: BLANK, parent: '/countdowns' });
  const { item, values } = form;
  // Until the user sets the repeat, it follows the category.
  const [repeatIsSet, setRepeatIsSet] = useState(
    values.repeatYearly !== countsYears(values.category),
  );

  function chooseCategory(category) {
    const repeatYearly = countsYears(category) || Boolean(item?.repeatYearly);
    form.set(repeatIsSet ? { category } : { category, repeatYearly });
  }

  function chooseRepeat(repeatYearly) {
    setRepeatIsSet(true);
    form.set({ repeatYearly });
  }

  return (
    <FormScreen
      form={form}
      title={t(item ? 'countdowns.edit' : 'countdowns.new')}
      name={item?.title}
    >
      <TextField
        label={t('countdowns.fields.title')}
        placeholder={t('countdowns.fields.titleExample')}
        autoFocus={!item}
        {...form.field('title')}
      />
      <PickerField mode="date" label={t('countdowns.fields.date')} {...form.field('date')} />
      <CountdownPreview draft={values} />
      <ChoiceField
        label={t('countdowns.fields.category')}
        options={CATEGORIES}
        value={values.category}
        onChange={chooseCategory}
      />
      <SwitchField
        label={t('countdowns.fields.repeatYearly')}
        value={values.repeatYearly}
        onChange={chooseRepeat}
      />
      {values.repeatYearly && (
        <SwitchField
          label={t('countdowns.fields.yearUnknown')}
          hint={t('countdowns.fields.yearUnknownHint')}
          {...form.field('yearUnknown')}
        />
      )}
      <ReminderOffsetField {...form.field('remindDaysBefore')} />
    </FormScreen>
  );
}
