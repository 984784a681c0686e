import { useTranslation } from 'react-i18next';
import ChoiceField from '../../src/components/common/fields/ChoiceField';
import FieldPair from '../../src/components/common/fields/FieldPair';
import NumberField from '../../src/components/common/fields/NumberField';
import PickerField from '../../src/components/common/fields/PickerField';
import TextField from '../../src/components/common/fields/TextField';
import FormScreen from '../../src/components/common/FormScreen';
import { DIRECTION_OPTIONS, OCCASION_OPTIONS } from '../../src/components/gifts/giftOptions';
import { readLocale } from '../../src/device/locale';
import { useItemForm } from '../../src/hooks/useItemForm';
import { useToday } from '../../src/hooks/useToday';

export default function GiftFormScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const form = useItemForm({
    kind: 'gifts',
    parent: '/gift',
    blank: {
      direction: 'received',
      person: '',
      occasion: 'other',
      date: today,
      amount: null,
      currency: readLocale().currency,
      description: null,
      memo: null,
    },
  });
  const { item } = form;

  return (
    <FormScreen
      form={form}
      title={t(item ? 'gifts.edit' : 'gifts.new')}
      name={item && t(`gifts.name.${item.direction}`, { person: item.person })}
    >
      <TextField
        label={t('gifts.fields.person')}
        autoCapitalize="words"
        autoFocus={!item}
        {...form.field('person')}
      />
      <ChoiceField
        label={t('gifts.fields.direction')}
        options={DIRECTION_OPTIONS}
        {...form.field('direction')}
      />
      <FieldPair minWidth={130}>
        <NumberField decimal label={t('gifts.fields.amount')} {...form.field('amount')} />
        <TextField
          label={t('gifts.fields.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('currency')}
        />
      </FieldPair>
      <TextField
        label={t('gifts.fields.description')}
        hint={t('gifts.fields.descriptionHint')}
        {...form.field('description')}
      />
      <ChoiceField
        label={t('gifts.fields.occasion')}
        options={OCCASION_OPTIONS}
        {...form.field('occasion')}
      />
      <PickerField mode="date" label={t('gifts.fields.date')} {...form.field('date')} />
      <TextField optional multiline label={t('gifts.fields.memo')} {...form.field('memo')} />
    </FormScreen>
  );
}
