import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useHousehold';
import { MODULE_LOOKS } from '../../theme/looks';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';
import SyncStatus from '../sharing/SyncStatus';

/** The empty Timetable tab. The member role can join a timetable but not add one. */
export default function NoTimetables() {
  const { t } = useTranslation();
  const isOwner = useSettings().role === 'owner';
  const addAction = {
    icon: 'add',
    label: t('timetable.add'),
    onPress: () => router.navigate('/timetable/form'),
  };
  const joinAction = {
    icon: 'key-outline',
    label: t('sharing.enterCode'),
    onPress: () => router.navigate('/invite/accept'),
  };

  return (
    <ScrollScreen inTabs title={t('timetable.title')}>
      <SyncStatus />
      <EmptyState
        {...MODULE_LOOKS.timetable}
        title={t('timetable.emptyTitle')}
        message={t(isOwner ? 'timetable.empty' : 'timetable.emptyForMember')}
        action={isOwner ? addAction : joinAction}
      />
      {isOwner && <Button look="secondary" {...joinAction} />}
    </ScrollScreen>
  );
}
