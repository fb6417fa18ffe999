import type { ServerPort } from './identifyPorts';
import { getServiceName } from './serviceKinds';

/** The one notice for the ports that a scan found. `port` is null where Open shows the list. */
export function describeOpenedPorts(
  ports: ServerPort[],
  serverName: string,
): { text: string; port: number | null } {
  const services = ports.filter(({ kind }) => kind !== null);
  const [service] = services;
  if (service && services.length === 1) {
    const text = `${getServiceName(service)} started on ${serverName}, port ${service.port}`;
    return { text, port: service.port };
  }
  if (service) return { text: `${services.length} services started on ${serverName}`, port: null };
  const subject = ports.length === 1 ? `Port ${ports[0]?.port}` : `${ports.length} ports`;
  return { text: `${subject} opened on ${serverName}`, port: null };
}
