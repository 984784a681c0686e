/** A bottom sheet with the iOS spinner picker, because iOS has no picker dialog. */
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
  padding: ${({ $insets }) => `0px ${$insets.right}px ${$insets.bottom}px ${$insets.left}px`};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Action = styled.TouchableOpacity.attrs({ accessibilityRole: 'button' })`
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

export default function PickerSheet({ title, pickerProps, onPick, onClose }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);

  function confirmSelection() {
    onPick(selectedDate);
    onClose();
  }

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Scrim accessible={false} onPress={onClose} />
      <Sheet $insets={insets}>
        <Bar>
          <Action onPress={onClose}>
            <ActionLabel>{t('common.cancel')}</ActionLabel>
          </Action>
          <Title role="heading">{title}</Title>
          <Action onPress={confirmSelection}>
            <ActionLabel>{t('common.done')}</ActionLabel>
          </Action>
        </Bar>
        <DateTimePicker
          {...pickerProps}
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
          display="spinner"
          themeVariant={theme.dark ? 'dark' : 'light'}
        />
      </Sheet>
    </Modal>
  );
}
