import { SIGN_IN_CODE_MINUTES, signInCodeSchema } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import TextField from '../common/fields/TextField';
import FormScreen from '../common/FormScreen';
import Row from '../common/Row';
import Text from '../common/Text';

const codeFormSchema = v.object({ code: signInCodeSchema });

/** Step 2 of sign-in: exchanges the code mailed to `identity.email` for a session. */
export default function VerifyCodeForm({ identity, onChangeEmail, onSignedIn }) {
  const { t } = useTranslation();
  const { account, notices } = useServices();
  const form = useForm({
    schema: codeFormSchema,
    parent: '/',
    guarded: false,
    initial: { code: '' },
    save: ({ code }) => account.signIn({ ...identity, code }),
    onSaved: onSignedIn,
  });

  const [resendCode, isResending] = useAction(async () => {
    await account.requestCode(identity.email);
    notices.tell(t('account.codeResent'));
  });

  return (
    <FormScreen form={form} title={t('account.checkEmail')} saveLabel={t('account.signIn')}>
      <Text tone="muted">
        {t('account.codeSent', { email: identity.email, minutes: SIGN_IN_CODE_MINUTES })}
      </Text>
      <TextField
        autoFocus
        label={t('account.fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Row $gap="sm" $wrap>
        <Button
          small
          look="secondary"
          label={t('account.resendCode')}
          busy={isResending}
          onPress={resendCode}
        />
        <Button small look="secondary" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </FormScreen>
  );
}
