import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { occurrenceLabel, repeatLabel } from '../../i18n/reminders';
import { LINKS } from '../../rules/links';
import { REMINDER_LOOKS } from '../../theme/looks';
import ListCard from '../common/ListCard';
import Tag from '../common/Tag';
import Text from '../common/Text';

/** `next` and `missed` are local datetimes or null, as returned by `remindersInOrder`. */
function ReminderCard({ reminder, next, missed }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListCard
      {...REMINDER_LOOKS[reminder.category]}
      title={reminder.title}
      detail={repeatLabel(reminder)}
      onPress={() => router.navigate(LINKS.reminder(reminder.id))}
    >
      {next && (
        <Text variant="label">
          {t('reminders.next', { dateTime: occurrenceLabel(next, today) })}
        </Text>
      )}
      {missed && (
        <Tag
          tint="red"
          label={t('reminders.missed', { dateTime: occurrenceLabel(missed, today) })}
        />
      )}
      {!next && !missed && <Tag label={t('reminders.finished')} />}
    </ListCard>
  );
}

export default memo(ReminderCard);
