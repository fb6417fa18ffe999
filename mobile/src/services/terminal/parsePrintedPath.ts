// PATH_MAX on Linux.
const MAX_PATH_LENGTH = 4096;

/** The path in a selection such as `--config=a/b.yaml`, `train.py:12:3:` or `~/runs.` */
export function parsePrintedPath(text: string): string | null {
  if (text.length > MAX_PATH_LENGTH || /[\0-\x1f]|:\/\//.test(text)) return null;
  const path = text
    .trim()
    .replace(/^[\w.-]+=/, '')
    .replace(/:\d+(:.*)?$/, '')
    .replace(/([^./])[.,:;!?*]+$/, '$1');
  if (/^(~|\.{0,2})\//.test(path)) return path;
  const isRelativePath = /^\S*\/\S*$|^\S*\.[a-z]\w*$/i.test(path) && /\p{L}/u.test(path);
  return isRelativePath ? path : null;
}
