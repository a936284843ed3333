// Stand-in for the component that Metro compiles from an .svg file.
export { View as default } from 'react-native';
