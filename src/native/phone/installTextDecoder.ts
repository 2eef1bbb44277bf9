import {TextDecoder} from '@exodus/bytes/encoding.js';

// Expo's TextDecoder supports UTF-8 only, which corrupts mail in every other charset. postal-mime
// caches its decoders, so each phone entry imports this module first.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
