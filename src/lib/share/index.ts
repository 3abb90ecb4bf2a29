export * from './shareBytes';
