import './setup';

export * from './calls';
export * from './triggers';
