// The dev entry of browsers. The map starts while index.js and the rest of the app load as a second bundle.
import 'expo';
import { operator } from '../../src/config/operator';
import { preloadHome } from '../../src/startUp/preloadHome';
import { showLoadFailure } from '../../src/startUp/showLoadFailure';
import { region } from './region';
import operatorOverrides from './region/settings.json';

import('./index.js').catch(showLoadFailure);
preloadHome({ region, operator: { ...operator, ...operatorOverrides } });
