import { useTranslation } from 'react-i18next';
import Button from '../../src/components/common/Button';
import ListScreen from '../../src/components/common/ListScreen';
import SyncNotice from '../../src/components/sharing/SyncNotice';
import { useAction } from '../../src/hooks/useAction';
import { useHousehold } from '../../src/hooks/useHousehold';
import { useServices } from '../../src/hooks/useServices';
import { getSyncNotices } from '../../src/rules/syncNotices';

const renderNotice = ({ item }) => <SyncNotice notice={item} />;

export default function SyncNoticesScreen() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const syncNotices = useHousehold(getSyncNotices);
  // Notices that hold the user's own failed edits are never dismissed in bulk.
  const changeNotices = syncNotices.filter((notice) => notice.type === 'changed');
  const [dismissChangeNotices] = useAction(() => sharing.dismissNotices(changeNotices));

  return (
    <ListScreen
      parent="/timetable"
      title={t('sharing.notices.title')}
      header={
        changeNotices.length > 0 && (
          <Button
            small
            look="secondary"
            label={t('sharing.notices.dismissChanges')}
            onPress={dismissChangeNotices}
          />
        )
      }
      entries={syncNotices}
      renderItem={renderNotice}
      empty={{
        icon: 'checkmark-done',
        tint: 'green',
        title: t('sharing.notices.emptyTitle'),
        message: t('sharing.notices.empty'),
      }}
    />
  );
}
