import Constants from 'expo-constants';
import { deviceServices } from '../mobile/src/device/device-services.ts';
import { startApp } from '../mobile/src/start-app.tsx';
import { devPurchases } from './stand-ins/dev-purchases.ts';
import { devServerUrl } from './stand-ins/server-url.ts';

const metro = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const services = deviceServices({ serverUrl: devServerUrl(metro.hostname) });

startApp({ ...services, purchases: devPurchases(services) });
