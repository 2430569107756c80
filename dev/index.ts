import { registerRootComponent } from 'expo';

import { DevApp } from './app/dev-app';

registerRootComponent(DevApp);
