import { registerRootComponent } from 'expo';

import { readAppConfig } from './src/adapters/appConfig';
import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/App';
import { createAppRuntime } from './src/runtime/createAppRuntime';

const runtime = createAppRuntime(createNativeServices(readAppConfig()));

registerRootComponent(() => <App runtime={runtime} />);
