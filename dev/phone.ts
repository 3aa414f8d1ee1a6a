import Constants from 'expo-constants';
import { deviceServices } from '../mobile/src/device/device-services.ts';
import { startApp } from '../mobile/src/start-app.tsx';
import { devServerUrl } from './stand-ins/server-url.ts';

const metro = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

startApp(deviceServices({ serverUrl: devServerUrl(metro.hostname) }));
