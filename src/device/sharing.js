/** Hands text to other apps. expo-sharing sends only files, so this is React Native's sheet. */
import { Share } from 'react-native';

export { setStringAsync as copyText } from 'expo-clipboard';

export const shareText = (message) => Share.share({ message });
