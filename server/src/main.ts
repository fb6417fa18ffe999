import { readConfig } from './config';
import { createServer } from './createServer';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const server = await createServer(config);
  const address = await server.listen({ host: config.HOST, port: config.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Listening on ${address}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
