import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MODULE_LOOKS } from '../../theme/looks';
import ListScreen from './ListScreen';

/** The `ListScreen` of a module under More. Its strings and icon are looked up by `moduleName`. */
export default function ModuleListScreen({ moduleName, formHref, ...listProps }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      parent="/more"
      title={t(`${moduleName}.title`)}
      add={{ label: t(`${moduleName}.add`), onPress: () => router.navigate(formHref) }}
      empty={{
        ...MODULE_LOOKS[moduleName],
        title: t(`${moduleName}.emptyTitle`),
        message: t(`${moduleName}.empty`),
      }}
      {...listProps}
    />
  );
}
