import './store/backgroundTask';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { App } from './App';
import { appStore } from './store/appStore';

// In a browser, Facebook sends its popup back to this app, which then hands the answer to the window that opened it.
maybeCompleteAuthSession();

registerRootComponent(() => createElement(App, { store: appStore }));
