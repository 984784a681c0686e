import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useHousehold } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import { buildDeletionQuestion } from '../../i18n/accountQuestions';
import { wordError } from '../../i18n/errors';
import { getAffectedMembers } from '../../rules/timetables';
import { Refusal } from '../../utils/refusal';
import Banner from '../common/Banner';
import ListRow from '../common/ListRow';

export default function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const [serverError, setServerError] = useState(null);
  const question = buildDeletionQuestion(
    'settings.data.deleteAll',
    useHousehold(getAffectedMembers),
  );
  const localQuestion = t('settings.data.deleteLocal', { returnObjects: true });

  const [deleteAllData] = useConfirmedAction(question, async () => {
    try {
      await backup.eraseEverything();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A banner, not a second dialog: iOS drops a modal presented while another is closing.
      setServerError(error);
    }
  });
  const [deleteLocalData] = useConfirmedAction(localQuestion, () =>
    backup.eraseEverything({ deviceOnly: true }),
  );

  return (
    <>
      {serverError && (
        <Banner
          tint="red"
          text={t('settings.data.deleteFailed', { reason: wordError(serverError) })}
          action={{ label: localQuestion.confirmLabel, onPress: deleteLocalData }}
          onDismiss={() => setServerError(null)}
        />
      )}
      <ListRow
        icon="trash-outline"
        tint="red"
        title={question.confirmLabel}
        onPress={deleteAllData}
      />
    </>
  );
}
