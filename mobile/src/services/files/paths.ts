import { CodedError } from '../../types/errors';

/** SFTP resolves it to the home directory, so it can be used before that has been looked up. */
export const REMOTE_HOME_PATH = '.';

// NAME_MAX on Linux, Android and iOS.
const MAX_NAME_BYTES = 255;

/** False for a name that would address anything but one entry of its directory. */
export function isValidEntryName(name: string): boolean {
  return (
    name !== '' && name !== '.' && name !== '..' && !name.includes('/') && !name.includes('\0')
  );
}

/** Throws `invalidName` unless `name` stays inside `directoryPath`. */
export function joinPath(directoryPath: string, name: string): string {
  if (!isValidEntryName(name))
    throw new CodedError('invalidName', `Invalid entry name: name=${JSON.stringify(name)}`);
  return directoryPath === '/' ? `/${name}` : `${directoryPath}/${name}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

export function getEntryName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isSameOrAncestor(ancestorPath: string, path: string): boolean {
  return ancestorPath === '/' || path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

/** With its dot; `.tar.gz` counts as one extension. Empty for a name such as `.bashrc`. */
export function getExtension(name: string): string {
  return /(?!^)(\.tar)?\.[^.]+$/.exec(name)?.[0] ?? '';
}

/** `model.pt` becomes `model 2.pt`. A name at the length limit loses the end of its stem. */
export function getNumberedName(name: string, copyNumber: number, isDirectory: boolean): string {
  const extension = isDirectory ? '' : getExtension(name);
  const stem = [...name.slice(0, name.length - extension.length)];
  const suffix = [...` ${copyNumber}${extension}`];
  const joinName = () => stem.join('') + suffix.join('');
  while (new TextEncoder().encode(joinName()).length > MAX_NAME_BYTES)
    (stem.length > 1 ? stem : suffix).pop();
  return joinName();
}

export interface Breadcrumb {
  label: string;
  path: string;
}

/** From the root to `path`, with the home directory shortened to `homeLabel`. */
export function getBreadcrumbs(path: string, homePath: string, homeLabel: string): Breadcrumb[] {
  if (path === homePath) return [{ label: homeLabel, path }];
  if (path === '/') return [{ label: '/', path }];
  return [
    ...getBreadcrumbs(getParentPath(path), homePath, homeLabel),
    { label: getEntryName(path), path },
  ];
}
