export { screen } from '@testing-library/react-native';
export * from './actions';
export * from './openApp';
export * from './world';
