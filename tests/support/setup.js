import fc from 'fast-check';
import './phoneDecoder';

fc.configureGlobal({ seed: 20260401 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
