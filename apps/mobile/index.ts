import { registerRootComponent } from 'expo';

import { createPhoneDependencies } from './src/adapters';
import { createApp } from './src/bootstrap';

const { App } = createApp(createPhoneDependencies());

registerRootComponent(App);
