import type { Algorithms, KexAlgorithm, ServerHostKeyAlgorithm } from 'ssh2';

const HOST_KEY_ALGORITHMS: ServerHostKeyAlgorithm[] = [
  'ssh-ed25519',
  'ecdsa-sha2-nistp256',
  'ecdsa-sha2-nistp384',
  'ecdsa-sha2-nistp521',
  'rsa-sha2-512',
  'rsa-sha2-256',
];

function getKeyType(algorithm: ServerHostKeyAlgorithm): string {
  return algorithm.startsWith('rsa-') ? 'ssh-rsa' : algorithm;
}

export function selectAlgorithms(trustedKeyType: string | undefined): Algorithms {
  const isTrusted = (algorithm: ServerHostKeyAlgorithm) => getKeyType(algorithm) === trustedKeyType;
  return {
    // diffie-hellman-group-exchange-* fails under react-native-quick-crypto.
    kex: [
      'mlkem768x25519-sha256' as KexAlgorithm,
      'curve25519-sha256',
      'curve25519-sha256@libssh.org',
      'ecdh-sha2-nistp256',
      'ecdh-sha2-nistp384',
      'ecdh-sha2-nistp521',
      'diffie-hellman-group16-sha512',
      'diffie-hellman-group14-sha256',
    ],
    // Poly1305 runs in JavaScript, so ChaCha20 is the last choice.
    cipher: [
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes256-ctr',
      'chacha20-poly1305@openssh.com',
    ],
    serverHostKey: [
      ...HOST_KEY_ALGORITHMS.filter(isTrusted),
      ...HOST_KEY_ALGORITHMS.filter((algorithm) => !isTrusted(algorithm)),
    ],
  };
}
