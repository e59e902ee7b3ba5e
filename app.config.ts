// Lets this file import the catalogues and tokens, which are TypeScript.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';
import mapValues from 'lodash/mapValues';

import { common as de } from './locales/de/common';
import { common as en } from './locales/en/common';
import { common as fr } from './locales/fr/common';
import { common as it } from './locales/it/common';
import { version } from './package.json';
import { darkColors, lightColors } from './src/constants/colors';

const IDENTIFIER = 'ch.gerla.app';

const locales = mapValues({ en, de, fr, it }, ({ permissions }) => ({
  ios: { NSCameraUsageDescription: permissions.camera, NSPhotoLibraryUsageDescription: permissions.photos },
}));

const camera = { cameraPermission: en.permissions.camera, microphonePermission: false };

const config: ExpoConfig = {
  name: 'Gerla',
  slug: 'gerla',
  scheme: 'gerla',
  version,
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.brand,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
    },
    // Libraries and the template ask for these. The system's photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { ...camera, recordAudioAndroid: false }],
    ['expo-image-picker', { ...camera, photosPermission: en.permissions.photos }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: lightColors.brand,
        dark: { image: './assets/splash.png', backgroundColor: darkColors.background },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

/** Without exact alarms, Android may hold a reminder back until the slot has begun. */
const withNotifications: ConfigPlugin = (app) =>
  withPlugins(app, [
    ['expo-notifications', { icon: './assets/adaptive-foreground.png', color: lightColors.brand }],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ]);

/** expo-notifications asks for these just by being installed. */
const withoutNotifications: ConfigPlugin = (app) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withEntitlementsPlist(app, (entitled) => {
      delete entitled.modResults['aps-environment'];
      return entitled;
    }),
    ['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'],
  );

/** An app built without the address could only ever say that there is no network. */
const withBackendRequired: ConfigPlugin<'ios' | 'android'> = (app, platform) =>
  withDangerousMod(app, [
    platform,
    (project) => {
      if (/^https?:\/\//.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return project;
      throw new Error('Set EXPO_PUBLIC_API_URL in .env.local, for example to https://gerla.example.ch/api');
    },
  ]);

export default ({ config: base }: ConfigContext) =>
  withPlugins({ ...base, ...config }, [
    process.env.GERLA_PUSH_CHANNEL ? withNotifications : withoutNotifications,
    [withBackendRequired, 'ios'],
    [withBackendRequired, 'android'],
  ]);
