import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHousehold } from '../../hooks/useHousehold';
import { useSyncStatus } from '../../hooks/useSharing';
import { getSyncNotices } from '../../rules/syncNotices';
import { countPendingEdits } from '../../rules/timetables';
import Button from '../common/Button';
import Tag from '../common/Tag';
import SignInRequiredBanner from './SignInRequiredBanner';
import SyncNotice from './SyncNotice';

/** The offline badge, the sign-in prompt and the first sync notice, each only when it applies. */
export default function SyncStatus() {
  const { t } = useTranslation();
  const { offline } = useSyncStatus();
  const pendingCount = useHousehold(countPendingEdits);
  const syncNotices = useHousehold(getSyncNotices);
  const [firstNotice] = syncNotices;

  return (
    <>
      {offline && (
        <Tag
          role="status"
          icon="cloud-offline-outline"
          tint="gold"
          label={t('sharing.offline', { count: pendingCount })}
        />
      )}
      <SignInRequiredBanner />
      {firstNotice && <SyncNotice key={firstNotice.id} notice={firstNotice} />}
      {syncNotices.length > 1 && (
        <Button
          small
          look="secondary"
          label={t('sharing.notices.showAll', { count: syncNotices.length })}
          onPress={() => router.navigate('/timetable/notices')}
        />
      )}
    </>
  );
}
