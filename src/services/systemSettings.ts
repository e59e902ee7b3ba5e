import { Linking } from 'react-native';

/** Opens Gerla's page in the phone's settings, where a refused permission can be given. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
