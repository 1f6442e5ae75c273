// What expo-notifications takes from Expo and React Native. Native calls are recorded.
export const calls = [];

const recorded =
  (name) =>
  async (...args) => {
    calls.push([name, ...args]);
    return { granted: true };
  };

export const requireNativeModule = () => new Proxy({}, { get: (_, name) => recorded(name) });
export const Platform = { OS: 'android' };
export const uuid = { v4: () => 'id' };
export const AppState = {};
export const PermissionStatus = {};
export class LegacyEventEmitter {}
export class CodedError extends Error {}
export class UnavailabilityError extends Error {}
