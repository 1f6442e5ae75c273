// Loads the text decoder as a phone does. Seeing Node's Buffer, it would take Expo's UTF-8-only
// TextDecoder for Node's own, and fail.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
