export * from './backup';
export * from './common';
export * from './exporting';
export * from './faults';
export * from './importing';
