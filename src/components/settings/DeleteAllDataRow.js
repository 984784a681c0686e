import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useHousehold } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import { buildDeletionQuestion } from '../../i18n/accountQuestions';
import { wordError } from '../../i18n/errors';
import { getAffectedMembers } from '../../rules/timetables';
import { Refusal } from '../../utils/refusal';
import ListRow from '../common/ListRow';

export default function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { backup, notices } = useServices();
  const question = buildDeletionQuestion(
    'settings.data.deleteAll',
    useHousehold(getAffectedMembers),
  );

  async function offerLocalDeletion(serverError) {
    const isConfirmed = await notices.ask({
      ...t('settings.data.deleteLocal', { returnObjects: true, reason: wordError(serverError) }),
      destructive: true,
    });
    if (isConfirmed) await backup.eraseEverything({ deviceOnly: true });
  }

  const [deleteAllData] = useConfirmedAction(question, async () => {
    try {
      await backup.eraseEverything();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await offerLocalDeletion(error);
    }
  });

  return (
    <ListRow
      icon="trash-outline"
      tint="red"
      title={question.confirmLabel}
      onPress={deleteAllData}
    />
  );
}
