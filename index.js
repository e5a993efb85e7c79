// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { KeyboardRoot } from './src/keyboard/KeyboardRoot';
import { createAndroidServices } from './src/platform/android/createAndroidServices';
import { createAppStore } from './src/store/createAppStore';

const services = createAndroidServices();
const store = createAppStore(services);

AppRegistry.registerComponent('ReplydeckKeyboard', () => () => (
  <KeyboardRoot services={services} store={store} />
));

AppRegistry.registerComponent('Replydeck', () => {
  // Required here so that the keyboard starts without evaluating the screens.
  const { App } = require('./App');
  return () => <App services={services} store={store} />;
});
