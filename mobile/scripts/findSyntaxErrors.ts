import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** tree-sitter recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** The line numbers of the syntax errors in a Swift or Kotlin file. Types are not checked. */
export function findSyntaxErrors(path: string, source: string): number[] {
  const root = parse(path.endsWith('.swift') ? 'swift' : 'kotlin', source).root();
  return findErrorNodes(root).map((node) => node.range().start.line + 1);
}
