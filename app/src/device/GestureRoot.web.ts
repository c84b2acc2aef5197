// No gesture needs the library in a browser, so it stays out of the web script.
export { View as GestureRoot } from 'react-native';
