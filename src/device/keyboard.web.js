/** A browser makes room for its keyboard by itself, so plain views do. */
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native';

export const KeyboardProvider = ({ children }) => children;
