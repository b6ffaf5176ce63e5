import './store/backgroundTask';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { appStore } from './store/appStore';

registerRootComponent(() => createElement(App, { store: appStore }));
