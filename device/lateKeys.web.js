// A browser's input is emptied before it takes the next key.
export const createLateKeyGuard = () => ({ emptied() {}, ownText: (changed) => changed });
