import { SLOT_KINDS } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import { useHousehold } from '../../hooks/useHousehold';
import { getUsedValues } from '../../rules/slotForm';
import { getTimetables } from '../../rules/timetables';
import { SLOT_LOOKS } from '../../theme/looks';
import ChoiceField from '../common/fields/ChoiceField';
import FieldPair from '../common/fields/FieldPair';
import PickerField from '../common/fields/PickerField';
import { optionsFrom } from '../common/optionsFrom';
import SuggestionField from './SuggestionField';

const KIND_OPTIONS = optionsFrom(SLOT_KINDS, 'timetable.kinds', SLOT_LOOKS);

/** The fields shared by the new-slot and edit-slot forms. Each supplies its own `weekdayField`. */
export default function SlotFields({ form, timetable, weekdayField, autoFocus, onStartChange }) {
  const { t } = useTranslation();
  const timetables = useHousehold(getTimetables);
  const memberNames = timetable.members.map((member) => member.name);
  const startProps = form.field('start');

  return (
    <>
      <SuggestionField
        label={t('timetable.fields.subject')}
        autoFocus={autoFocus}
        candidates={getUsedValues(timetables, 'subject')}
        {...form.field('subject')}
      />
      <ChoiceField
        label={t('timetable.fields.kind')}
        options={KIND_OPTIONS}
        {...form.field('kind')}
      />
      {weekdayField}
      <FieldPair>
        <PickerField
          mode="time"
          label={t('timetable.fields.start')}
          {...startProps}
          onChange={onStartChange ?? startProps.onChange}
        />
        <PickerField mode="time" label={t('timetable.fields.end')} {...form.field('end')} />
      </FieldPair>
      <PickerField
        optional
        mode="time"
        label={t('timetable.fields.pickupTime')}
        {...form.field('pickupTime')}
      />
      <SuggestionField
        optional
        label={t('timetable.fields.pickupBy')}
        autoCapitalize="words"
        candidates={[...memberNames, ...getUsedValues(timetables, 'pickupBy')]}
        {...form.field('pickupBy')}
      />
      <SuggestionField
        optional
        label={t('timetable.fields.place')}
        candidates={getUsedValues(timetables, 'place')}
        {...form.field('place')}
      />
    </>
  );
}
