import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { formatSyncNotice } from '../../i18n/syncNotices';
import Banner from '../common/Banner';
import Text from '../common/Text';

const REMOTE_CHANGE_STYLE = { icon: 'sync', tint: 'blue' };

/** One entry of `getSyncNotices`, displayed until the user dismisses or retries it. */
function SyncNotice({ notice }) {
  const { sharing } = useServices();
  const { title, message, actionLabel } = formatSyncNotice(notice);
  const [dismissNotice] = useAction(() => sharing.dismissNotices([notice]));
  const [retryNotice, isRetrying] = useAction(() => sharing.retryNotice(notice));

  return (
    <Banner
      {...(notice.type === 'changed' && REMOTE_CHANGE_STYLE)}
      text={
        <>
          <Text variant="label">{title}</Text>
          {`\n${message}`}
        </>
      }
      action={actionLabel && { label: actionLabel, busy: isRetrying, onPress: retryNotice }}
      onDismiss={dismissNotice}
    />
  );
}

// `getSyncNotices` rebuilds every notice object on each sync response.
export default memo(SyncNotice, isEqual);
