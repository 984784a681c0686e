import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { formatDailyDistance, formatKm, readingAgeLabel } from '../../i18n/car';
import { joinParts } from '../../i18n/parts';
import { LINKS } from '../../rules/links';
import { needsReading, paceOf, readingAge } from '../../rules/odometer';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListSummary from '../common/ListSummary';
import Row from '../common/Row';

export default function OdometerSummary({ vehicle, hasServiceItems }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <ListSummary
        caption={t('car.odometer')}
        title={formatKm(vehicle.odometerKm)}
        detail={joinParts(
          readingAgeLabel(readingAge(vehicle, today)),
          formatDailyDistance(paceOf(vehicle, today)),
        )}
      >
        <Row $gap="sm" $wrap>
          <Button
            small
            look="plain"
            label={t('car.updateOdometer')}
            onPress={() => router.navigate(LINKS.odometer(vehicle.id))}
          />
          {hasServiceItems && (
            <Button
              small
              look="plain"
              label={t('car.logService')}
              onPress={() => router.navigate(`/car/log?vehicleId=${vehicle.id}`)}
            />
          )}
        </Row>
      </ListSummary>
      {needsReading(vehicle, today) && <Banner icon="speedometer" text={t('car.staleReading')} />}
    </>
  );
}
