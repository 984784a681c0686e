import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LinkMenu from '../../src/components/common/LinkMenu';
import ListScreen from '../../src/components/common/ListScreen';
import SyncStatus from '../../src/components/sharing/SyncStatus';
import NotificationsBanner from '../../src/components/shell/NotificationsBanner';
import UnreadableBanner from '../../src/components/shell/UnreadableBanner';
import AgendaCard from '../../src/components/today/AgendaCard';
import AgendaSummary from '../../src/components/today/AgendaSummary';
import { useHousehold } from '../../src/hooks/useHousehold';
import { useToday, useZone } from '../../src/hooks/useToday';
import { agendaFor } from '../../src/rules/agenda';
import { MODULE_LOOKS } from '../../src/theme/looks';

const FORM_ROUTES = {
  reminders: '/reminder/form',
  countdowns: '/countdown/form',
  routines: '/routine/form',
  notes: '/note/form',
};

const getRowKey = (row) => row.key;
const renderRow = ({ item }) => <AgendaCard row={item} />;

export default function TodayScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const rows = agendaFor(household, useToday(), useZone());
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);

  const addLinks = Object.entries(FORM_ROUTES).map(([moduleName, href]) => ({
    ...MODULE_LOOKS[moduleName],
    title: t(`${moduleName}.new`),
    href,
  }));

  return (
    <>
      <ListScreen
        inTabs
        title={t('today.title')}
        header={
          <>
            <UnreadableBanner />
            <SyncStatus />
            <NotificationsBanner needed={household.reminders.length > 0} />
            {rows.length > 0 && <AgendaSummary rows={rows} />}
          </>
        }
        entries={rows}
        keyOf={getRowKey}
        renderItem={renderRow}
        add={{ label: t('today.add'), onPress: () => setIsAddMenuOpen(true) }}
        empty={{ icon: 'sunny-outline', title: t('today.emptyTitle'), message: t('today.empty') }}
      />
      {isAddMenuOpen && (
        <LinkMenu
          title={t('today.addTitle')}
          links={addLinks}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </>
  );
}
