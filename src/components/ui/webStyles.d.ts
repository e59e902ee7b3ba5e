import 'react-native';

/** Styles that react-native-web takes, and Expo's types for it lack. */
declare module 'react-native' {
  interface ViewStyle {
    animationKeyframes?: Record<string, ViewStyle>[];
    contentVisibility?: 'hidden';
  }
}
