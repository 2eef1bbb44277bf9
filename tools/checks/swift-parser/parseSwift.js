// Prints the position of each syntax error in the Swift files given as arguments.
import {readFileSync} from 'node:fs';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

function findErrorNodes(node) {
  if (!node.hasError) return [];
  const descendants = node.children.flatMap(findErrorNodes);
  return descendants.length > 0 ? descendants : [node];
}

const parser = new Parser();
parser.setLanguage(Swift);

for (const path of process.argv.slice(2)) {
  const source = readFileSync(path, 'utf8');
  // The binding rejects a source longer than its buffer, which is 32 KiB by default.
  const tree = parser.parse(source, null, {bufferSize: source.length + 1});
  for (const {startPosition} of findErrorNodes(tree.rootNode)) {
    console.error(`${path}:${startPosition.row + 1}:${startPosition.column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
