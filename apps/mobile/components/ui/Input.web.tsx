// Browsers cannot run a sheet's own kind of input.
export { TextInput as Input } from 'react-native';
