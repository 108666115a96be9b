// @exodus/bytes takes a global Buffer as proof that TextDecoder is native, but under Jest it is
// Expo's, which decodes UTF-8 only. Loading it without Buffer selects the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
Reflect.deleteProperty(globalThis, 'Buffer');
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
