import { createDevAppConfig } from '@workout-meal-log/dev/devAppConfig';
import { createFakePurchaseServices } from '@workout-meal-log/dev/fakePurchase/createFakePurchaseServices';
import { createNativeServices } from '@workout-meal-log/mobile/src/adapters/createNativeServices';
import { App } from '@workout-meal-log/mobile/src/App';
import { createAppRuntime } from '@workout-meal-log/mobile/src/runtime/createAppRuntime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// The dev server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${String(Constants.expoConfig?.hostUri)}`);
const config = createDevAppConfig(`http://${hostname}:${String(process.env.EXPO_PUBLIC_API_PORT)}`);

// The dev server has no store credentials, so it verifies only the fake store's purchases.
const nativeServices = createNativeServices(config);
const runtime = createAppRuntime({
  ...nativeServices,
  ...createFakePurchaseServices(nativeServices),
});

registerRootComponent(() => <App runtime={runtime} />);
