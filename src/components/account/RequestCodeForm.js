import { displayNameSchema, emailSchema } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import TextField from '../common/fields/TextField';
import FormScreen from '../common/FormScreen';
import Text from '../common/Text';
import DisplayNameField from './DisplayNameField';
import SignInFailureBanner from './SignInFailureBanner';

const identitySchema = v.object({ name: displayNameSchema, email: emailSchema });

/** Step 1 of sign-in. Calls `onCodeSent({name, email})` once the server has mailed a code. */
export default function RequestCodeForm({ initialIdentity, intro, onCodeSent }) {
  const { t } = useTranslation();
  const { account } = useServices();

  async function requestCode(identity) {
    await account.requestCode(identity.email);
    return identity;
  }

  const form = useForm({
    schema: identitySchema,
    parent: '/',
    guarded: false,
    initial: initialIdentity,
    save: requestCode,
    onSaved: onCodeSent,
  });

  return (
    <FormScreen form={form} title={t('account.signIn')} saveLabel={t('account.sendCode')}>
      <SignInFailureBanner />
      <Text tone="muted">{intro}</Text>
      <DisplayNameField form={form} />
      <TextField
        label={t('account.fields.email')}
        hint={t('account.fields.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
    </FormScreen>
  );
}
