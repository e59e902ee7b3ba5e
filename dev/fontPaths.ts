/** The app's fonts as files, for what is drawn outside the app. */
export const fontPaths = {
  title: require.resolve('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  text: require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
};
