import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { App } from '../src/app/App';
import { createDevServices } from './createDevServices';
import { getDevOptions } from './devOptions';
import { DeveloperFrame } from './panel/DeveloperFrame';

// Victory passes this native prop to its paths, and React DOM reports it as unknown.
LogBox.ignoreLogs([/accessibilityHint/]);

const options = getDevOptions();
const services = createDevServices(options);

// Browser tests drive the fakes through this global.
Object.assign(globalThis, { kursoServices: services });

registerRootComponent(() => {
  const app = <App services={services} />;
  if (options.isPanelHidden) return app;
  return (
    <DeveloperFrame services={services} options={options}>
      {app}
    </DeveloperFrame>
  );
});
