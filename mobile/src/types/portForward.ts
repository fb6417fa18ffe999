import { z } from 'zod';

import { portSchema } from './profile';

const commonFields = { id: z.uuid(), profileId: z.uuid(), bindPort: portSchema };

export const portForwardSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.enum(['local', 'remote']),
    targetHost: z.string().min(1),
    targetPort: portSchema,
  }),
  z.object({ ...commonFields, kind: z.literal('socks') }),
]);

export type PortForward = z.infer<typeof portForwardSchema>;
export type ForwardKind = PortForward['kind'];

type OmitIds<Forward> = Forward extends unknown ? Omit<Forward, 'id' | 'profileId'> : never;
export type ForwardFields = OmitIds<PortForward>;
