export * from './receiverReport';
