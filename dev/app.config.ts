import type { ExpoConfig } from 'expo/config';
import app from '../mobile/app.config.ts';

// Icons and config plugins shape the native build, which is made from mobile/. Their paths are relative to it.
const { android, icon, ios, plugins, ...shared } = app;

const config: ExpoConfig = { ...shared, platforms: ['ios', 'android', 'web'] };

export default config;
