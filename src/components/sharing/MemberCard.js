import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useServices } from '../../hooks/useServices';
import { joinParts } from '../../i18n/parts';
import Button from '../common/Button';
import ListCard from '../common/ListCard';

/** One `member` of `timetable`. The owner can remove the others, and they can leave. */
export default function MemberCard({ timetable, member }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { uid, name, isOwner, isCurrentUser } = member;
  const isRemovable = !isOwner && (timetable.owned || isCurrentUser);

  const question = t(isCurrentUser ? 'sharing.leave' : 'sharing.removeMember', {
    returnObjects: true,
    name,
    child: timetable.name,
  });
  const [removeMember, isRemoving] = useConfirmedAction(question, () =>
    isCurrentUser ? sharing.leaveTimetable(timetable.id) : sharing.removeMember(timetable.id, uid),
  );

  return (
    <ListCard
      icon="person-outline"
      tint={isOwner ? 'ember' : 'blue'}
      title={name}
      detail={joinParts(
        t(isOwner ? 'sharing.owner' : 'sharing.member'),
        isCurrentUser && t('sync.you'),
      )}
      control={
        isRemovable && (
          <Button
            small
            look="secondary"
            label={question.confirmLabel}
            busy={isRemoving}
            onPress={removeMember}
          />
        )
      }
    />
  );
}
