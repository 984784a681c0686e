/** iOS has no picker dialog, so its wheels stand in a sheet. The year has a wheel of its own. */
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { t } from '../i18n';

const Scrim = styled.Pressable`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Sheet = styled.View`
  align-items: center;
  padding-bottom: ${({ $inset }) => $inset}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Action = styled.TouchableOpacity`
  padding: 16px;
`;

const ActionLabel = styled.Text`
  color: ${({ theme }) => theme.colors.accent};
  font-family: ${({ theme }) => theme.fonts.semiBold};
  font-size: 16px;
`;

const Title = styled(ActionLabel)`
  flex: 1;
  color: ${({ theme }) => theme.colors.text};
  text-align: center;
`;

export default function PickerSheet({ title, picker, onPick, onClose }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(picker.value);

  function finish() {
    onPick(shown);
    onClose();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Scrim accessible={false} onPress={onClose} />
      <Sheet $inset={insets.bottom}>
        <Bar>
          <Action role="button" onPress={onClose}>
            <ActionLabel>{t('common.cancel')}</ActionLabel>
          </Action>
          <Title role="heading">{title}</Title>
          <Action role="button" onPress={finish}>
            <ActionLabel>{t('common.done')}</ActionLabel>
          </Action>
        </Bar>
        <DateTimePicker
          {...picker}
          value={shown}
          onValueChange={(_event, date) => setShown(date)}
          display="spinner"
          themeVariant={theme.dark ? 'dark' : 'light'}
        />
      </Sheet>
    </Modal>
  );
}
