import { useTranslation } from 'react-i18next';
import { useHousehold, useRecords } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import { useZone } from '../../hooks/useToday';
import { formatDay } from '../../i18n/format';
import { FREE_LIMIT, hasPlus, itemCount } from '../../rules/plans';
import { dayPart } from '../../utils/days';
import { wallClockAt } from '../../utils/wallClock';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import Section from '../common/Section';

function PlusPlanCard() {
  const { t } = useTranslation();
  const [{ expiresAt }] = useRecords('entitlements');
  const zone = useZone();
  const expiryDate = expiresAt && dayPart(wallClockAt(Date.parse(expiresAt), zone));
  return (
    <ListCard
      icon="sparkles-outline"
      tint="ember"
      title={t('plan.plus')}
      detail={
        expiryDate
          ? t('plan.unlimitedUntil', { date: formatDay(expiryDate, 'plain') })
          : t('plan.unlimited')
      }
    />
  );
}

function FreePlanCard() {
  const { t } = useTranslation();
  const { plan } = useServices();
  const usedCount = useHousehold(itemCount);
  return (
    <ListCard
      icon="albums-outline"
      tint="ember"
      title={t('plan.free')}
      detail={t('plan.usage', { count: usedCount, limit: FREE_LIMIT })}
      control={<Button small look="accent" label={t('plan.upgrade')} onPress={plan.openPaywall} />}
    />
  );
}

export default function PlanSection() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isPlus = useHousehold((household) => hasPlus(household, clock.now()));
  return <Section title={t('plan.title')}>{isPlus ? <PlusPlanCard /> : <FreePlanCard />}</Section>;
}
