import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { createDevelopmentServices } from './services';

const services = createDevelopmentServices();

registerRootComponent(() => createElement(App, { services }));
