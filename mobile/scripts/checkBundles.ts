import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');
const HERMES_MAGIC = 'c61fbc03c103191f';
const REQUIRED_MODULES = [
  'ssh2/lib/client.js',
  'react-native-quick-crypto',
  'react-native-tcp-socket',
  'createSshTransport.ts',
];
const FORBIDDEN_MODULE = /^\/(dev|test|bench)\/|\/(react-native-web|capnweb)\//;

/** Fails unless the exported bundle is Hermes bytecode with the real transport and no dev code. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleFile = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')) ?? '',
  );
  const bytecode = readFileSync(bundleFile);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));

  const failures = [
    ...(bytecode.toString('hex', 0, 8) === HERMES_MAGIC ? [] : ['not Hermes bytecode']),
    ...REQUIRED_MODULES.filter((name) => !sources.some((source) => source.includes(name))).map(
      (name) => `missing ${name}`,
    ),
    ...sources
      .filter((source) => FORBIDDEN_MODULE.test(source))
      .map((source) => `contains ${source}`),
  ];
  if (failures.length > 0)
    throw new Error(`Invalid bundle: platform=${platform} failures=${failures}`);
  console.log(
    `${platform}: ${bytecode.length} bytes of Hermes bytecode from ${sources.length} modules`,
  );
}

checkBundle('ios');
checkBundle('android');
