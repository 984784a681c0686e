import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { FREE_LIMIT } from '../../rules/plans';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import Text from '../common/Text';
import PlusOffer from './PlusOffer';

/** A dialog rather than a route, so the blocked form stays mounted with its values. */
export default function Paywall() {
  const { t } = useTranslation();
  const { plan } = useServices();
  const openReason = useStore(plan, (state) => state.paywall);

  if (!openReason) return null;
  return (
    <Dialog title={t('plan.plus')} onClose={plan.closePaywall}>
      <Text>{t(`plan.paywall.${openReason}`, { limit: FREE_LIMIT })}</Text>
      <Text variant="detail" tone="muted">
        {t('plan.existingItems')}
      </Text>
      {plan.billingAvailable ? <PlusOffer /> : <Banner text={t('plan.unavailable')} />}
      <Button look="plain" label={t('plan.close')} onPress={plan.closePaywall} />
    </Dialog>
  );
}
