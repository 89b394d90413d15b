export * from '../../server/support/client';
export { newEmail } from '../../server/support/rows';
export * from '../../server/support/steps';
export * from './accounts';
export * from './steps';
export * from './world';
