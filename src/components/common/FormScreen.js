import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { KeyboardAwareScrollView, KeyboardStickyView } from '../../device/keyboard';
import { useServices } from '../../hooks/useServices';
import { color, space } from '../../theme/tokens';
import Banner from './Banner';
import Button from './Button';
import Column from './Column';
import { contentStyle, scrollContentStyle } from './contentStyle';
import IconButton from './IconButton';
import NotFound from './NotFound';
import Screen from './Screen';
import Text from './Text';

const Footer = styled(Column)`
  padding-top: ${space('sm')};
  padding-bottom: ${space('md')};
  background-color: ${color('ground')};
`;

/**
 * A `Screen` for a `useForm` form, with Save pinned above the keyboard. If `form.remove` is set, it
 * has a delete button whose confirmation dialog shows `name` and `deleteMessage`.
 */
export default function FormScreen({ form, title, name, deleteMessage, saveLabel, children }) {
  const { t } = useTranslation();
  const { notices } = useServices();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();

  if (form.missing) return <NotFound />;

  async function confirmRemoval() {
    const confirmed = await notices.ask({
      title: t('common.deleteTitle', { name }),
      message: deleteMessage ?? t('common.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) form.remove();
  }

  const deleteButton = form.remove && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('common.delete')}
      onPress={confirmRemoval}
    />
  );

  return (
    <Screen title={title} parent={form.parent} actions={deleteButton}>
      <KeyboardAwareScrollView
        bottomOffset={theme.size.control * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle(theme)}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer $gap="sm" style={contentStyle(theme)}>
          {form.hasFieldErrors && (
            <Text variant="detail" tone="danger" align="center">
              {t('common.checkFields')}
            </Text>
          )}
          {form.failure && <Banner tint="red" text={form.failure} />}
          <Button label={saveLabel ?? t('common.save')} busy={form.busy} onPress={form.submit} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
