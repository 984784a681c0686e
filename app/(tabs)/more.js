import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Icon from '../../src/components/common/Icon';
import ListCard from '../../src/components/common/ListCard';
import Row from '../../src/components/common/Row';
import ScrollScreen from '../../src/components/common/ScrollScreen';
import ModuleTile from '../../src/components/more/ModuleTile';
import { MODULE_LOOKS } from '../../src/theme/looks';

const MODULES = [
  { moduleName: 'reminders', recordKind: 'reminders', href: '/reminder' },
  { moduleName: 'routines', recordKind: 'routines', href: '/routine' },
  { moduleName: 'car', recordKind: 'vehicles', href: '/car' },
  { moduleName: 'gifts', recordKind: 'gifts', href: '/gift' },
  { moduleName: 'notes', recordKind: 'notes', href: '/note' },
];

export default function MoreScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen inTabs title={t('more.title')}>
      <Row $wrap $gap="sm" $align="stretch">
        {MODULES.map((tileProps) => (
          <ModuleTile key={tileProps.href} {...tileProps} />
        ))}
      </Row>
      <ListCard
        {...MODULE_LOOKS.settings}
        title={t('settings.title')}
        detail={t('more.settingsDetail')}
        trailing={<Icon name="chevron-forward" tone="muted" />}
        onPress={() => router.navigate('/settings')}
      />
    </ScrollScreen>
  );
}
