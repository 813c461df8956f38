import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { nativeServices } from '@/platform/nativeServices';
import { App } from './App';

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { platformServices: nativeServices }));
