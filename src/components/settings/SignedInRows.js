import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useHousehold } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import { buildDeletionQuestion, buildSignOutQuestion } from '../../i18n/accountQuestions';
import { countPendingEdits, getAffectedMembers } from '../../rules/timetables';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

export default function SignedInRows({ name, email }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const pendingCount = useHousehold(countPendingEdits);
  const affectedMembers = useHousehold(getAffectedMembers);

  const [signOut] = useConfirmedAction(buildSignOutQuestion('account.signOut', pendingCount), () =>
    account.signOut(),
  );
  const [signOutEverywhere] = useConfirmedAction(
    buildSignOutQuestion('account.signOutEverywhere', pendingCount),
    () => account.signOut({ everywhere: true }),
  );
  const [deleteAccount] = useConfirmedAction(
    buildDeletionQuestion('account.delete', affectedMembers),
    account.deleteAccount,
  );

  return (
    <>
      <ListRow
        icon="person-outline"
        tint="blue"
        title={name}
        detail={email}
        trailing={<Icon name="chevron-forward" tone="muted" />}
        onPress={() => router.navigate('/settings/name')}
      />
      <ListRow
        icon="log-out-outline"
        tint="stone"
        title={t('account.signOut.confirmLabel')}
        onPress={signOut}
      />
      <ListRow
        icon="phone-portrait-outline"
        tint="stone"
        title={t('account.signOutEverywhere.confirmLabel')}
        detail={t('account.signOutEverywhereDetail')}
        onPress={signOutEverywhere}
      />
      <ListRow
        icon="person-remove-outline"
        tint="red"
        title={t('account.delete.confirmLabel')}
        onPress={deleteAccount}
      />
    </>
  );
}
