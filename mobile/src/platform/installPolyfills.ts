import streamProcess from 'process';
import { install } from 'react-native-quick-crypto';

import { defineBufferEncodingMethods } from './defineBufferEncodingMethods';

// Supplies the Buffer global and crypto.getRandomValues, which ssh2, uuid and the ciphers read.
install();
defineBufferEncodingMethods(Buffer.prototype);

// readable-stream schedules on the `process` package, whose nextTick is a timer. A React Native
// timer can wait for the next frame, which would delay every write callback and resume.
streamProcess.nextTick = (callback: (...parameters: unknown[]) => void, ...parameters: unknown[]) =>
  queueMicrotask(() => callback(...parameters));
