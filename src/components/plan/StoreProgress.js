import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner';
import Spinner from '../common/Spinner';

const RETRY_DELAY_MS = 5000;

/** A spinner for a pending billing call. After `RETRY_DELAY_MS` it also offers `onRetry`. */
export default function StoreProgress({ onRetry }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return undefined;
    const timer = setTimeout(() => setIsSlow(true), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retryCall() {
    setIsSlow(false);
    onRetry();
  }

  return (
    <>
      <Spinner />
      {isSlow && (
        <Banner
          text={t('plan.storeSlow')}
          action={{ label: t('common.retry'), onPress: retryCall }}
        />
      )}
    </>
  );
}
