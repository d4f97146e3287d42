// eslint-plugin-compat and its like go by names alone, so they miss `handle.createWritable()`.
// This rule asks TypeScript whose member it is. Iterator helpers are left to `tsc`, whose `lib` lacks them.
import { missingFeatures } from './features.js';

const missing = missingFeatures();
const lastName = (path) => path.split('.').at(-1);

// Asking for a type is slow, so it is asked only where a member's name is a suspect's.
const suspects = new Set(
  [...missing.keys()]
    .filter((path) => path.includes('.prototype.') && !missing.has(path.split('.')[0]))
    .map(lastName),
);
/** Names such as `length`, which supported members have too. No version 0 has anything. */
const everydayNames = new Set(
  [...missingFeatures({ chrome: 0 }).keys()].filter((path) => !missing.has(path)).map(lastName),
);
/** Only these files handle the browser's own objects, so only there are everyday names checked. */
const PLATFORM_FILE = /\.web\.|[\\/]platform[\\/]/;

const GLOBAL_PREFIX = /^(window|self|globalThis)\./;

/** From TypeScript's name of an interface to MDN's. */
const mdnName = (name) =>
  name.replace(/^Readonly/, '').replace(/^(Big)?(Int|Uint|Float)\d+(Clamped)?Array$/, 'TypedArray');

export const supportedFeatures = {
  meta: {
    type: 'problem',
    messages: { missing: '{{path}} is missing in {{browsers}}.' },
  },

  create(context) {
    const { sourceCode } = context;
    const { program, getTypeAtLocation } = sourceCode.parserServices;
    const isPlatformFile = PLATFORM_FILE.test(context.filename);
    const checker = program?.getTypeChecker();

    function report(node, paths) {
      const path = paths.find((candidate) => missing.has(candidate));
      if (!path) return;
      const browsers = missing.get(path).join(', ');
      context.report({ node, messageId: 'missing', data: { path, browsers } });
    }

    /** MDN lists a mixin's members under each interface that has it, so ancestors count too. */
    function namesOf(type) {
      if (type.isUnionOrIntersection()) return type.types.flatMap(namesOf);
      const { symbol } = type;
      const files = symbol?.declarations?.map((declaration) => declaration.getSourceFile());
      if (!files?.some((file) => program.isSourceFileDefaultLibrary(file))) return [];
      const bases = checker.getDeclaredTypeOfSymbol(symbol).getBaseTypes() ?? [];
      return [symbol.name, mdnName(symbol.name), ...bases.flatMap(namesOf)];
    }

    function checkMember(object, { name }, node) {
      const written = `${sourceCode.getText(object)}.${name}`.replace(GLOBAL_PREFIX, '');
      const suspect = suspects.has(name) && (isPlatformFile || !everydayNames.has(name));
      const type =
        suspect && checker?.getApparentType(getTypeAtLocation(object).getNonNullableType());
      const owners = type ? namesOf(type) : [];
      report(node, [written, ...owners.map((owner) => `${owner}.prototype.${name}`)]);
    }

    return {
      'MemberExpression[computed=false]': (node) => checkMember(node.object, node.property, node),
      'ObjectPattern > Property[computed=false]': (node) =>
        checkMember(node.parent, node.key, node),
      'Program:exit'() {
        const { through, variables } = sourceCode.scopeManager.globalScope;
        const builtIn = variables.filter(({ defs }) => defs.length === 0);
        for (const use of [...through, ...builtIn.flatMap(({ references }) => references)]) {
          if (use.isValueReference !== false) report(use.identifier, [use.identifier.name]);
        }
      },
    };
  },
};
