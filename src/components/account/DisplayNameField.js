import { useTranslation } from 'react-i18next';
import TextField from '../common/fields/TextField';

export default function DisplayNameField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      label={t('account.fields.name')}
      hint={t('account.fields.nameHint')}
      autoComplete="given-name"
      autoCapitalize="words"
      {...form.field('name')}
    />
  );
}
