import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useHousehold, useSettings } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import Banner from '../common/Banner';

/** Reports records that were set aside, until the user has seen that many. */
export default function UnreadableBanner() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { unreadableSeen } = useSettings();
  const count = useHousehold((household) => household.unreadable.length);
  const [dismiss] = useAction(() => settings.update({ unreadableSeen: count }));

  if (count <= unreadableSeen) return null;
  return <Banner tint="red" text={t('storage.unreadable', { count })} onDismiss={dismiss} />;
}
