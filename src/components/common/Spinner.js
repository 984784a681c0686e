import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

export default function Spinner() {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={t('common.loading')}
      style={{ padding: space.lg }}
    />
  );
}
