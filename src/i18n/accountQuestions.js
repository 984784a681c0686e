/** Confirmation questions for `notices.ask` whose message depends on the shared timetables. */
import { t } from './index';

function buildQuestion(translationKey, extraParagraphs) {
  const question = t(translationKey, { returnObjects: true });
  return { ...question, message: [question.message, ...extraParagraphs].join('\n\n') };
}

export const buildSignOutQuestion = (translationKey, pendingCount) =>
  buildQuestion(
    translationKey,
    pendingCount > 0 ? [t('account.pendingEdits', { count: pendingCount })] : [],
  );

/** `affectedMembers` is a `getAffectedMembers` result. */
export const buildDeletionQuestion = (translationKey, affectedMembers) =>
  buildQuestion(
    translationKey,
    affectedMembers.map(({ timetableName, memberNames }) =>
      t('account.affectedMembers', { child: timetableName, names: memberNames.join(', ') }),
    ),
  );
