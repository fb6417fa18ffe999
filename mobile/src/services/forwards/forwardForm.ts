import { z } from 'zod';

import type { PortForward } from '../../types/portForward';
import { hostInputSchema, portInputSchema } from '../profiles/profileForm';

const targetHostSchema = z
  .string()
  .transform((text) => text.trim().replace(/^\[(.*)\]$/, '$1'))
  .pipe(hostInputSchema);

/** `otherForwards` are the profile's saved forwards, without the one being edited. */
export function createForwardFormSchema(otherForwards: PortForward[]) {
  const isPortSaved = ({ kind, bindPort }: Pick<PortForward, 'kind' | 'bindPort'>) =>
    otherForwards.some(
      (other) => other.bindPort === bindPort && (other.kind === 'remote') === (kind === 'remote'),
    );
  return z
    .discriminatedUnion('kind', [
      z.object({
        kind: z.enum(['local', 'remote']),
        bindPort: portInputSchema,
        targetHost: targetHostSchema,
        targetPort: portInputSchema,
      }),
      // The hidden target fields are neither checked nor saved.
      z
        .object({
          kind: z.literal('socks'),
          bindPort: portInputSchema,
          targetHost: z.string(),
          targetPort: z.string(),
        })
        .transform(({ kind, bindPort }) => ({ kind, bindPort })),
    ])
    .refine((form) => !isPortSaved(form), {
      path: ['bindPort'],
      error: 'Another forward of this server uses this port',
    });
}

export type ForwardFormInput = z.input<ReturnType<typeof createForwardFormSchema>>;
export type ForwardFormOutput = z.output<ReturnType<typeof createForwardFormSchema>>;

export function createForwardFormInput(forward: PortForward | undefined): ForwardFormInput {
  const target = forward?.kind === 'socks' ? undefined : forward;
  return {
    kind: forward?.kind ?? 'local',
    bindPort: String(forward?.bindPort ?? ''),
    targetHost: target?.targetHost ?? 'localhost',
    targetPort: String(target?.targetPort ?? ''),
  };
}
