import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import Card from '../common/Card';
import PickerField from '../common/fields/PickerField';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import NotificationsBanner from '../shell/NotificationsBanner';

export default function NotificationsSection() {
  const { t } = useTranslation();
  const { notifications, notices, settings } = useServices();
  const { role, countdownTime } = useSettings();
  const [openExactAlarmSettings] = useAction(() => notifications.openExactAlarmSettings());

  const [sendTestNotification] = useAction(async () => {
    await notifications.sendTest();
    notices.tell(t('settings.notifications.testSent'));
  });

  function saveCountdownTime(time) {
    // `time` is empty while the input is only partly filled in.
    if (time) settings.update({ countdownTime: time }).catch(notices.report);
  }

  return (
    <Section title={t('settings.notifications.title')}>
      <NotificationsBanner needed />
      <ListCard
        icon="notifications-outline"
        tint="gold"
        title={t('settings.notifications.test')}
        onPress={sendTestNotification}
      />
      {notifications.needsExactAlarms && (
        <ListCard
          icon="timer-outline"
          tint="gold"
          title={t('notifications.exactAlarms.title')}
          detail={t('notifications.exactAlarms.message')}
          onPress={openExactAlarmSettings}
        />
      )}
      {role === 'owner' && (
        <Card>
          <PickerField
            mode="time"
            label={t('settings.notifications.countdownTime')}
            value={countdownTime}
            onChange={saveCountdownTime}
          />
        </Card>
      )}
    </Section>
  );
}
