export type ServerAddress = { origin: string } | { problem: 'invalid' | 'insecure' };

const LOCAL_NAME = /^([^.:]+|.+\.local|\[::1\])$/;
const PRIVATE_IP = /^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

function parse(address: string): URL | undefined {
  try {
    return new URL(address);
  } catch {
    return undefined;
  }
}

/**
 * Reads an address as someone types or pastes it. Plain HTTP would show passwords to the internet,
 * so it is only for hosts on a local network, where it is also the default.
 */
export function readServerAddress(typed: string): ServerAddress {
  const [, scheme, rest = ''] = /^(?:(\w+):\/\/)?(\S*)$/.exec(typed.trim().toLowerCase()) ?? [];
  const url = parse(`https://${rest}`);
  if (!url || url.username || !['http', 'https', undefined].includes(scheme))
    return { problem: 'invalid' };

  const local = LOCAL_NAME.test(url.hostname) || PRIVATE_IP.test(url.hostname);
  if (scheme === 'http' && !local) return { problem: 'insecure' };
  return { origin: new URL(`${scheme ?? (local ? 'http' : 'https')}://${rest}`).origin };
}
