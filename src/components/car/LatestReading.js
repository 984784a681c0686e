import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useServices } from '../../hooks/useServices';
import { formatKm } from '../../i18n/car';
import { formatDay } from '../../i18n/format';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import Section from '../common/Section';

/** The latest reading is removable because a mistyped high value would block every later entry. */
export default function LatestReading({ vehicle }) {
  const { t } = useTranslation();
  const { car } = useServices();
  const reading = vehicle.odometerHistory.at(-1);
  const question = t('car.removeReading', { returnObjects: true });
  const [removeReading] = useConfirmedAction(question, () => car.removeLatestReading(vehicle.id));

  if (!reading) return null;
  return (
    <Section title={t('car.latestReading')}>
      <ListCard
        icon="speedometer-outline"
        tint="blue"
        title={formatKm(reading.km)}
        detail={formatDay(reading.date, 'plain')}
        control={
          <Button small look="secondary" label={question.confirmLabel} onPress={removeReading} />
        }
      />
    </Section>
  );
}
