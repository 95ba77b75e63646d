import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
