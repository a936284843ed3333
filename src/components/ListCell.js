// Phones order focus by position on screen, so a plain view is enough.
export { View as ListCell } from 'react-native';
