import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { wordError } from '../../i18n/errors';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListSummary from '../common/ListSummary';
import StoreProgress from './StoreProgress';

/** The store's price with the purchase and restore buttons. */
export default function PlusOffer() {
  const { t } = useTranslation();
  const { plan, notices } = useServices();
  const offer = useAsyncValue(plan.getOffer);
  const [pendingCall, setPendingCall] = useState(null);
  const [restoreError, setRestoreError] = useState(null);

  function purchasePlus() {
    setPendingCall('purchase');
    // `plan.purchase` closes the paywall on every outcome, so its error goes to a toast.
    plan.purchase().catch(notices.report);
  }

  async function restorePurchase() {
    setPendingCall('restore');
    await plan.restore().catch(setRestoreError);
    setPendingCall(null);
  }

  if (offer.isLoading) return <StoreProgress onRetry={offer.reloadValue} />;
  if (pendingCall === 'purchase') return <StoreProgress onRetry={purchasePlus} />;
  if (pendingCall === 'restore') return <StoreProgress onRetry={restorePurchase} />;
  if (offer.error) {
    return (
      <Banner
        tint="red"
        text={wordError(offer.error)}
        action={{ label: t('common.retry'), onPress: offer.reloadValue }}
      />
    );
  }

  const { price, period } = offer.value;
  return (
    <>
      <ListSummary
        caption={t('plan.unlimited')}
        title={t(`plan.price.${period}`, { price })}
        detail={t('plan.renewal')}
      />
      {restoreError && <Banner tint="red" text={wordError(restoreError)} />}
      <Button look="accent" label={t('plan.subscribe')} onPress={purchasePlus} />
      <Button look="secondary" label={t('plan.restore')} onPress={restorePurchase} />
    </>
  );
}
