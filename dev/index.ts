/** The browser preview. `?scenario=NAME` runs on scripted fakes, and no query on the relay. */
import { registerApp } from '@/providers/registerApp';

import { createRelayServices } from './relay/createRelayServices';
import { startScenario } from './scenarios/startScenario';

const scenarioName = new URLSearchParams(location.search).get('scenario');

if (scenarioName === null) registerApp(createRelayServices());
else void startScenario(scenarioName);
