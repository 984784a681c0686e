import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useHousehold';
import { formatTime } from '../../i18n/format';
import ChoiceField from '../common/fields/ChoiceField';
import NumberField from '../common/fields/NumberField';
import { optionsFrom } from '../common/optionsFrom';

const QUICK_OFFSETS = [0, 1, 3, 7];
const OPTIONS = optionsFrom(['never', ...QUICK_OFFSETS, 'custom'], 'countdowns.reminder');

/** How many days ahead to remind: a quick choice, any number, or null for never. */
export default function ReminderOffsetField({ value, onChange, ...field }) {
  const { t } = useTranslation();
  const time = formatTime(useSettings().countdownTime);
  const [custom, setCustom] = useState(value !== null && !QUICK_OFFSETS.includes(value));
  const hint = t(
    value === 0 ? 'countdowns.fields.reminderOnDayHint' : 'countdowns.fields.reminderHint',
    { time },
  );

  function choose(choice) {
    setCustom(choice === 'custom');
    if (choice !== 'custom') onChange(choice === 'never' ? null : choice);
  }

  return (
    <>
      <ChoiceField
        label={t('countdowns.fields.reminder')}
        hint={value !== null && hint}
        options={OPTIONS}
        value={custom ? 'custom' : (value ?? 'never')}
        onChange={choose}
      />
      {custom && (
        <NumberField
          label={t('countdowns.fields.daysBefore')}
          value={value}
          onChange={onChange}
          {...field}
        />
      )}
    </>
  );
}
