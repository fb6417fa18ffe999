import type { EditorLanguage } from '../../types/editorPage';

const LANGUAGE_PATTERNS: [EditorLanguage, { name: RegExp; interpreter?: RegExp }][] = [
  ['yaml', { name: /\.(ya?ml|condarc)$/i }],
  ['json', { name: /\.(jsonl?|ipynb)$/i }],
  ['python', { name: /\.pyi?$/i, interpreter: /^#!.*\bpython/ }],
  [
    'shell',
    {
      name: /\.((ba|z)?sh(rc)?|sbatch|slurm|env|(bash_)?profile)$/i,
      interpreter: /^#!.*\b(ba|z|da)?sh\b/,
    },
  ],
];

/** By the file's name, or else by its first line. */
export function getEditorLanguage(path: string, text: string): EditorLanguage | null {
  const [language = null] =
    LANGUAGE_PATTERNS.find(([, { name }]) => name.test(path)) ??
    LANGUAGE_PATTERNS.find(([, { interpreter }]) => interpreter?.test(text)) ??
    [];
  return language;
}
