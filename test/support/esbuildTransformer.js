const { transformSync } = require('esbuild');

module.exports = {
  process(source, sourcefile) {
    const loader = sourcefile.endsWith('.ts') ? 'ts' : 'tsx';
    const { code } = transformSync(source, { sourcefile, loader, format: 'cjs', jsx: 'automatic' });
    return { code };
  },
};
