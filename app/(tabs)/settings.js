import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import AccountSection from '../../src/components/settings/AccountSection';
import BecomeOwnerCard from '../../src/components/settings/BecomeOwnerCard';
import DataSection from '../../src/components/settings/DataSection';
import NotificationsSection from '../../src/components/settings/NotificationsSection';
import PlanSection from '../../src/components/settings/PlanSection';
import { useSettings } from '../../src/hooks/useHousehold';

/** A tab for the member role; an owner opens it from More. */
export default function SettingsScreen() {
  const { t } = useTranslation();
  const isOwner = useSettings().role === 'owner';
  return (
    <ScrollScreen inTabs parent={isOwner ? '/more' : undefined} title={t('settings.title')}>
      <AccountSection />
      {isOwner ? <PlanSection /> : <BecomeOwnerCard />}
      <NotificationsSection />
      <DataSection />
    </ScrollScreen>
  );
}
