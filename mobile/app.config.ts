import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Reading Journal',
  slug: 'reading-journal',
  scheme: 'readingjournal',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  plugins: ['expo-router'],
};

export default config;
