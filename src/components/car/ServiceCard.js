import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { dueLabel, formatKm, formatServiceInterval } from '../../i18n/car';
import { joinParts } from '../../i18n/parts';
import { dayGap } from '../../utils/days';
import ListCard from '../common/ListCard';
import Tag from '../common/Tag';

/** A service item and its due status. `service` is a `nextService` result. */
export default function ServiceCard({ service }) {
  const { t } = useTranslation();
  const today = useToday();
  const { item, date, kmLeft, overdue } = service;
  const tint = overdue ? 'red' : 'blue';
  const distanceLeft = kmLeft > 0 && t('car.item.distanceLeft', { distance: formatKm(kmLeft) });
  const daysLeft = date && !overdue && t('car.item.daysLeft', { count: dayGap(today, date) });

  return (
    <ListCard
      icon="construct-outline"
      tint={tint}
      title={item.name}
      detail={joinParts(formatServiceInterval(item), distanceLeft)}
      onPress={() => router.navigate(`/car/item?vehicleId=${item.vehicleId}&id=${item.id}`)}
    >
      <Tag tint={tint} label={joinParts(dueLabel(service), daysLeft)} />
    </ListCard>
  );
}
