import { useTranslation } from 'react-i18next';
import DisplayNameField from '../../src/components/account/DisplayNameField';
import FormScreen from '../../src/components/common/FormScreen';
import NotFound from '../../src/components/common/NotFound';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';
import { useAccount } from '../../src/hooks/useSharing';
import { displayNameFormSchema } from '../../src/rules/schemas/account';

export default function DisplayNameFormScreen() {
  const { t } = useTranslation();
  const { account } = useServices();
  const currentName = useAccount()?.name;
  const form = useForm({
    schema: displayNameFormSchema,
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
