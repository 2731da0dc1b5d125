import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevelopmentApp } from './DevelopmentApp';
import { createDevelopmentServices } from './services';

const services = createDevelopmentServices();

registerRootComponent(() => createElement(DevelopmentApp, { services }));
