import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useToday } from '../../hooks/useToday';
import { weekdaysLabel } from '../../i18n/reminders';
import { checkableDays, streaksOf } from '../../rules/routines';
import { MODULE_LOOKS } from '../../theme/looks';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Row from '../common/Row';
import Tag from '../common/Tag';
import RoutineDay from './RoutineDay';

const UnpaddedCard = styled(Card)`
  padding: 0px;
`;

function RoutineCard({ routine }) {
  const { t } = useTranslation();
  const today = useToday();
  const streaks = streaksOf(routine, today);
  return (
    <UnpaddedCard>
      <ListRow
        {...MODULE_LOOKS.routines}
        title={routine.name}
        detail={weekdaysLabel(routine.weekdays)}
        onPress={() => router.navigate(`/routine/form?id=${routine.id}`)}
      >
        <Row $gap="xs" $wrap>
          <Tag
            icon="flame"
            tint="ember"
            label={t('routines.currentStreak', { count: streaks.current })}
          />
          <Tag icon="trophy-outline" label={t('routines.bestStreak', { count: streaks.best })} />
        </Row>
      </ListRow>
      <Row>
        {checkableDays(today).map((day) => (
          <RoutineDay key={day} routine={routine} day={day} isToday={day === today} />
        ))}
      </Row>
    </UnpaddedCard>
  );
}

export default memo(RoutineCard);
