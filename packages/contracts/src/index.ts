export * from './account';
export * from './auditions';
export * from './auth';
export * from './errors';
export * from './imports';
export * from './subscriptions';
