import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

interface PageModuleOptions {
  entryFile: string;
  outputFile: string;
  exportName: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

/** Bundles `entryFile` with its CSS and fonts into one HTML string that can load nothing else. */
export async function writePageModule({
  entryFile,
  outputFile,
  exportName,
}: PageModuleOptions): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [entryFile],
    bundle: true,
    minify: true,
    write: false,
    outdir: path.dirname(outputFile),
    target: ['safari16', 'chrome100'],
    loader: { '.woff2': 'dataurl' },
  });
  const getOutput = (extension: string) =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  const html = [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">',
    `<style>${getOutput('.css')}</style></head><body><script>${getOutput('.js')}</script></body></html>`,
  ].join('');
  await writeFile(outputFile, `export const ${exportName}: string = ${JSON.stringify(html)};\n`);
}
