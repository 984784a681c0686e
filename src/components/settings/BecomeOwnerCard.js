import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import ListCard from '../common/ListCard';

/** Changes the user's role from member to owner. */
export default function BecomeOwnerCard() {
  const { t } = useTranslation();
  const { settings } = useServices();

  const [becomeOwner] = useAction(async () => {
    await settings.update({ role: 'owner' });
    router.navigate('/');
  });

  return (
    <ListCard
      icon="home-outline"
      tint="ember"
      title={t('settings.becomeOwner')}
      detail={t('settings.becomeOwnerDetail')}
      onPress={becomeOwner}
    />
  );
}
