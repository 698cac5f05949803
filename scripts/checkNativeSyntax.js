// Parses the Swift and Kotlin under modules/. This finds syntax errors only: nothing is compiled.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { findFiles, PROJECT_ROOT, readText, reportCheck } from './checkSupport.js';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

/** The parser recovers from an error with an ERROR node, or with a missing token of no width. */
function findErrorNodes(node) {
    const { start, end } = node.range();
    if (node.kind() === 'ERROR' || start.index === end.index) {
        return [node];
    }
    return node.children().flatMap(findErrorNodes);
}

function checkSwiftFile(filePath) {
    const errorNodes = findErrorNodes(parse('swift', readText(filePath)).root());
    const lineNumbers = errorNodes.map((node) => node.range().start.line + 1);
    const details = errorNodes.length > 0 ? `: syntax error at line ${lineNumbers.join(', ')}` : '';
    reportCheck(path.relative(PROJECT_ROOT, filePath) + details, errorNodes.length === 0);
}

function checkKotlinFiles(filePaths) {
    const { error, status } = spawnSync('ktlint', filePaths, { stdio: 'inherit' });
    if (error) {
        throw new Error('Cannot run ktlint, which must be on PATH', { cause: error });
    }
    reportCheck(`ktlint on ${filePaths.length} Kotlin files`, status === 0);
}

registerDynamicLanguage({ swift });
findFiles(MODULES_DIRECTORY, '.swift').forEach(checkSwiftFile);
checkKotlinFiles(findFiles(MODULES_DIRECTORY, '.kt').filter((file) => file.includes('/src/main/')));
