import { Stack, router } from 'expo-router';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';
import { KeyboardProvider } from '../../device/keyboard';
import { useServices } from '../../hooks/useServices';
import Paywall from '../plan/Paywall';
import QuestionDialog from './QuestionDialog';
import RoleGuard from './RoleGuard';
import ToastBar from './ToastBar';

/** The root navigation stack and the overlays rendered above every screen. */
export default function AppStack() {
  const { notifications } = useServices();
  const { colors } = useTheme();

  useEffect(() => notifications.watchTaps((url) => router.push(url)), [notifications]);

  return (
    <KeyboardProvider>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}
        screenLayout={(screen) => <RoleGuard {...screen} />}
      />
      <ToastBar />
      <Paywall />
      <QuestionDialog />
    </KeyboardProvider>
  );
}
