import { getExtension } from './paths';

export type FileCategory = 'image' | 'archive' | 'code' | 'text' | 'other';

const CATEGORY_PATTERNS: [FileCategory, RegExp][] = [
  ['image', /^\.(png|jpe?g|gif|webp|bmp)$/],
  ['archive', /^\.(zip|tar|tgz|gz|xz|bz2|zst|7z|tar\..*)$/],
  ['code', /^\.(py|ipynb|sh|js|ts|c|cc|cpp|cu|h|rs|go)$/],
  ['text', /^\.(txt|log|out|err|md|csv|tsv|jsonl?|ya?ml|toml|ini|cfg|conf)$/],
];

export function getFileCategory(name: string): FileCategory {
  const extension = getExtension(name).toLowerCase();
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(extension))?.[0] ?? 'other';
}
