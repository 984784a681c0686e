import { router } from 'expo-router';
import { memo } from 'react';
import { useHousehold } from '../../hooks/useHousehold';
import { useToday } from '../../hooks/useToday';
import { dueLabel, formatKm, readingAgeLabel } from '../../i18n/car';
import { joinParts } from '../../i18n/parts';
import { servicesOf } from '../../rules/car';
import { LINKS } from '../../rules/links';
import { readingAge } from '../../rules/odometer';
import { MODULE_LOOKS } from '../../theme/looks';
import ListCard from '../common/ListCard';
import Tag from '../common/Tag';

function VehicleCard({ vehicle }) {
  const today = useToday();
  const [nextService] = useHousehold((household) => servicesOf(household, vehicle, today));
  return (
    <ListCard
      {...MODULE_LOOKS.car}
      title={vehicle.name}
      detail={joinParts(formatKm(vehicle.odometerKm), readingAgeLabel(readingAge(vehicle, today)))}
      onPress={() => router.navigate(LINKS.vehicle(vehicle.id))}
    >
      {nextService && (
        <Tag
          tint={nextService.overdue ? 'red' : 'blue'}
          label={joinParts(nextService.item.name, dueLabel(nextService))}
        />
      )}
    </ListCard>
  );
}

export default memo(VehicleCard);
