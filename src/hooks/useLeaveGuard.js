import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** While `guarded`, asks before the screen is left by any button or gesture. */
export function useLeaveGuard(guarded) {
  const { t } = useTranslation();
  const { notices } = useServices();
  const navigation = useNavigation();

  usePreventRemove(guarded, async ({ data }) => {
    const discard = await notices.ask({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
