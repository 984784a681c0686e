import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useHousehold, useSettings } from '../../hooks/useHousehold';
import { useServices } from '../../hooks/useServices';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import DeleteAllDataRow from './DeleteAllDataRow';

export default function DataSection() {
  const { t } = useTranslation();
  const { backup, notices } = useServices();
  const { role } = useSettings();
  const unreadableCount = useHousehold((household) => household.unreadable.length);
  const [exportBackup, isExporting] = useAction(() => backup.exportAll());
  const [exportUnreadable] = useAction(() => backup.exportUnreadable());

  const [restoreBackup, isRestoring] = useAction(async () => {
    const restoredCount = await backup.restore();
    notices.tell(t('settings.data.restored', { count: restoredCount }));
  });

  return (
    <Section grouped title={t('settings.data.title')}>
      <ListRow
        icon="download-outline"
        tint="teal"
        title={t('settings.data.export')}
        detail={t(isExporting ? 'settings.data.exporting' : 'settings.data.exportDetail')}
        onPress={exportBackup}
      />
      {role === 'owner' && (
        <ListRow
          icon="folder-open-outline"
          tint="teal"
          title={t('settings.data.restore')}
          detail={t(isRestoring ? 'settings.data.restoring' : 'settings.data.restoreDetail')}
          onPress={restoreBackup}
        />
      )}
      {unreadableCount > 0 && (
        <ListRow
          icon="warning-outline"
          tint="gold"
          title={t('settings.data.exportUnreadable')}
          detail={t('storage.unreadable', { count: unreadableCount })}
          onPress={exportUnreadable}
        />
      )}
      <DeleteAllDataRow />
    </Section>
  );
}
