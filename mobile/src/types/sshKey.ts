import { z } from 'zod';

import { timestampSchema } from './profile';

const keyCertificateSchema = z.object({
  /** The second field of a `-cert.pub` file. */
  base64: z.string(),
  /** The key ID that the authority gave it. */
  identity: z.string(),
  principals: z.array(z.string()),
  validFrom: z.number(),
  /** Null for a certificate that never expires. */
  expiresAt: z.number().nullable(),
});

/** What the app knows about a key. The private half is never part of this record. */
export const sshKeySchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  type: z.enum(['ed25519', 'rsa', 'ecdsa']),
  /** The modulus length of an RSA key. */
  bits: z.number().int().nullable(),
  /** The curve of an ECDSA key, such as `P-256`. */
  curve: z.string().nullable(),
  /** One line, as in authorized_keys. */
  publicKey: z.string(),
  fingerprint: z.string(),
  origin: z.enum(['created', 'imported']),
  storage: z.enum(['keychain', 'file']),
  isEncrypted: z.boolean(),
  isPassphraseRemembered: z.boolean().optional(),
  certificate: keyCertificateSchema.optional(),
  createdAt: timestampSchema,
});

export type SshKey = z.infer<typeof sshKeySchema>;
export type KeyCertificate = z.infer<typeof keyCertificateSchema>;
export type KeyType = SshKey['type'];
export type PublicKeyFields = Pick<SshKey, 'type' | 'bits' | 'curve' | 'publicKey' | 'fingerprint'>;

export interface KeyParameters {
  type: KeyType;
  /** The modulus length for RSA, or the curve size for ECDSA. Ed25519 ignores it. */
  bits: number;
  comment: string;
}
