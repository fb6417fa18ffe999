import type { FastifyInstance } from 'fastify';

import { readConfig } from '../server/src/config';
import { createServer } from '../server/src/createServer';
import { LOOPBACK_ADDRESS } from './network';

/** The real sync server on a free loopback port, with the CORS headers that only the preview needs. */
export async function startSyncServer(
  environment: Record<string, string | undefined>,
): Promise<{ url: string; server: FastifyInstance }> {
  const server = await createServer(readConfig(environment));
  server.server.prependListener('request', (_request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'authorization, content-type');
    response.setHeader('Access-Control-Allow-Methods', 'GET, POST, DELETE');
  });
  server.options('*', (_request, reply) => reply.code(204).send());
  return { server, url: await server.listen({ host: LOOPBACK_ADDRESS, port: 0 }) };
}
