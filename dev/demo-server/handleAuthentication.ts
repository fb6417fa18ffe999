import { readFileSync } from 'node:fs';
import path from 'node:path';

import { utils, type AuthContext, type PublicKeyAuthContext } from 'ssh2';

export interface DemoAccount {
  username: string;
  password: string;
  homeDirectory: string;
}

function isAuthorizedKey(
  { key, blob, signature, hashAlgo }: PublicKeyAuthContext,
  homeDirectory: string,
): boolean {
  const lines = readFileSync(path.join(homeDirectory, '.ssh/authorized_keys'), 'utf8').split('\n');
  return lines.some((line) => {
    const authorizedKey = utils.parseKey(line);
    if (authorizedKey instanceof Error || !authorizedKey.getPublicSSH().equals(key.data))
      return false;
    // A request without a signature only asks whether the key would be accepted.
    return !signature || !blob || authorizedKey.verify(blob, signature, hashAlgo) === true;
  });
}

export function handleAuthentication(context: AuthContext, account: DemoAccount): void {
  const isAccepted =
    context.username === account.username &&
    ((context.method === 'password' && context.password === account.password) ||
      (context.method === 'publickey' && isAuthorizedKey(context, account.homeDirectory)));
  if (isAccepted) context.accept();
  else context.reject(['password', 'publickey']);
}
