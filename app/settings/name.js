import { displayNameSchema } from '@hearthday/protocol';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import DisplayNameField from '../../src/components/account/DisplayNameField';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';
import { useAccount } from '../../src/hooks/useSharing';

const nameFormSchema = v.object({ name: displayNameSchema });

export default function DisplayNameFormScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  const currentName = useAccount()?.name;
  const form = useForm({
    schema: nameFormSchema,
    parent: '/settings',
    initial: { name: currentName },
    save: ({ name }) => account.updateName(name),
  });

  if (!currentName) return <NotFound />;
  return (
    <FormScreen form={form} title={t('account.changeName')}>
      <DisplayNameField form={form} />
    </FormScreen>
  );
}
