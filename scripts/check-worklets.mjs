// A worklet that calls an ordinary function works in a browser, which has one thread, and crashes on a phone.
// The worklets plugin turns each worklet into `function nameFactory([...captured]) {...}([...captured])`. This reads that
// output and follows each captured function that is called by name, across the app's own imports, to its definition.
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import babel from '@babel/core';

const programs = new Map();

function compile(filename) {
  if (!programs.has(filename)) {
    const options = { filename, configFile: false, presets: ['@babel/preset-typescript'] };
    const { code } = babel.transformFileSync(filename, { ...options, plugins: ['react-native-worklets/plugin'] });
    babel.traverse(babel.parseSync(code, options), { Program: program => void programs.set(filename, program) });
  }
  return programs.get(filename);
}

const isFactory = path => path.isFunctionExpression() && path.key === 'callee' && /Factory$/.test(path.node.id?.name);

/** What a name meant before a worklet captured it, or undefined for a global. */
function outerBinding(scope, name) {
  const binding = scope.getBinding(name);
  const isCaptured = binding?.kind === 'param' && isFactory(binding.scope.path);
  return isCaptured ? outerBinding(binding.scope.parent, name) : binding;
}

function isWorklet(binding, file) {
  const definition = binding?.path;
  if (definition?.isVariableDeclarator()) {
    return definition.get('init').isCallExpression() && isFactory(definition.get('init.callee'));
  }
  if (!definition?.isImportSpecifier()) return false;

  const source = definition.parent.source.value;
  if (!source.startsWith('.')) return /^react-native-(reanimated|worklets|gesture-handler)$/.test(source);
  const imported = ['.ts', '.tsx'].map(suffix => join(dirname(file), source + suffix)).find(existsSync);
  return isWorklet(compile(imported).scope.getBinding(definition.node.imported.name), imported);
}

/** Counts the worklets in these files, and names each call from one to something not shown to be a worklet. */
export function checkWorklets(files) {
  let count = 0;
  const unsafeCalls = new Set();
  for (const file of files) {
    compile(file).traverse({
      CallExpression(call) {
        const callee = call.get('callee');
        if (isFactory(callee)) count++;
        const factory = call.findParent(isFactory);
        if (!factory || !callee.isIdentifier()) return;

        const binding = outerBinding(call.scope, callee.node.name);
        const isFromOutside = binding && !binding.path.isDescendant(factory);
        if (isFromOutside && !isWorklet(binding, file)) unsafeCalls.add(`${callee.node.name}() in ${file}`);
      },
    });
  }
  return { count, unsafeCalls: [...unsafeCalls] };
}
