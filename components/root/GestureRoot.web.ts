// Gestures need no root on the web, which keeps their library out of the first load.
export { View as default } from 'react-native';
