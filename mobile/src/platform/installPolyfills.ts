import { install } from 'react-native-quick-crypto';

import { defineBufferEncodingMethods } from './defineBufferEncodingMethods';

// Supplies the Buffer global and crypto.getRandomValues, which ssh2, uuid and node-forge read.
install();
defineBufferEncodingMethods(Buffer.prototype);
