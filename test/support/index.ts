export * from './api';
export * from './pushes';
export * from './records';
export * from './sharedData';
export * from './stack';
export * from './users';
export * from './waitUntil';
