import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import Banner from '../common/Banner';

/** Says that notifications are off: always once denied, and before asking only where `needed`. */
export default function NotificationsBanner({ needed }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const permission = useStore(notifications, (state) => state.permission);
  const [request] = useAction(notifications.requestPermission);
  const [openSettings] = useAction(notifications.openSettings);

  const banner = (text, action) => (
    <Banner icon="notifications-off" text={t(text)} action={action} />
  );

  if (permission === 'undetermined' && needed) {
    return banner('permission.off', { label: t('permission.turnOn'), onPress: request });
  }
  if (permission !== 'denied') return null;
  return notifications.openSettings
    ? banner('permission.off', { label: t('permission.openSettings'), onPress: openSettings })
    : banner('permission.offInBrowser');
}
