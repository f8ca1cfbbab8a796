import { getRandomValues } from 'expo-crypto';

// three calls `process.emitWarning` when it loads, and React Native does not define it.
process.emitWarning ??= () => {};

// Hermes has no `crypto` global; uuid reads `crypto.getRandomValues`.
globalThis.crypto ??= { getRandomValues } as Crypto;
