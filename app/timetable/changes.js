import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import ListScreen from '../../src/components/common/ListScreen';
import NotFound from '../../src/components/common/NotFound';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import Spinner from '../../src/components/common/Spinner';
import ChangeCard from '../../src/components/sharing/ChangeCard';
import { useAsyncValue } from '../../src/hooks/useAsyncValue';
import { useServices } from '../../src/hooks/useServices';
import { useRouteTimetable } from '../../src/hooks/useSharing';
import { wordError } from '../../src/i18n/errors';

const getChangeKey = (change) => String(change.revision);
const renderChange = ({ item }) => <ChangeCard change={item} />;

export default function RecentChangesScreen() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const timetable = useRouteTimetable();
  // `timetable` is a new object after every edit, which refetches the log.
  const fetchChanges = useCallback(
    async () => (timetable?.shared ? sharing.fetchRecentChanges(timetable.id) : []),
    [sharing, timetable],
  );
  const { value: changes = [], error, isLoading, reloadValue } = useAsyncValue(fetchChanges);
  const screenProps = { parent: '/timetable', title: t('timetable.changes.title') };

  if (!timetable) return <NotFound />;
  if (isLoading) {
    return (
      <ScrollScreen {...screenProps}>
        <Spinner />
      </ScrollScreen>
    );
  }

  const errorState = error && {
    icon: 'cloud-offline-outline',
    tint: 'red',
    title: t('timetable.changes.errorTitle'),
    message: wordError(error),
    action: { label: t('common.retry'), onPress: reloadValue },
  };
  const emptyState = {
    icon: 'time-outline',
    tint: 'teal',
    title: t('timetable.changes.emptyTitle'),
    message: t('timetable.changes.empty'),
  };

  return (
    <ListScreen
      {...screenProps}
      entries={changes}
      keyOf={getChangeKey}
      renderItem={renderChange}
      empty={errorState ?? emptyState}
    />
  );
}
