import { difference, uniq } from 'es-toolkit';
import ts from 'typescript';
import { ROW_SCHEMAS } from '../../src/domain/rows';
import { EXPECTATIONS } from './expectations';
import { RULES } from './sandbox';

const inTable = Object.keys(EXPECTATIONS).map(path => path.split('/').at(-1));

const namedInRules = () =>
  [...RULES.matchAll(/(?:match \/|\bat\(')(\w+)/g)]
    .map(([, name]) => name)
    .filter(name => name !== 'databases');

const callsIn = node => [
  ...(ts.isCallExpression(node) ? [node] : []),
  ...node.getChildren().flatMap(callsIn),
];

/** Every fixed string that is passed as a `collection`, to the SDK or to a function of ours. */
const usedByServer = () => {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    'functions/tsconfig.json',
    {},
    ts.sys,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();

  const stringsOf = argument => {
    const type = checker.getTypeAtLocation(argument);
    return (type.isUnion() ? type.types : [type])
      .filter(each => each.isStringLiteral())
      .map(({ value }) => value);
  };
  const collectionsOf = call => {
    const { parameters } = checker.getResolvedSignature(call);
    return call.arguments
      .filter((_, index) => /^collection/.test(parameters[index]?.name))
      .flatMap(stringsOf);
  };
  return fileNames
    .flatMap(name => callsIn(program.getSourceFile(name)))
    .flatMap(collectionsOf);
};

test.each([
  ['the rules name', namedInRules],
  ['the server uses', usedByServer],
  ['the app reads', () => Object.keys(ROW_SCHEMAS)],
])('the access table has a row for each collection that %s', (_who, find) => {
  const collections = uniq(find());
  expect(collections).toContain('sessions');
  expect(difference(collections, inTable)).toEqual([]);
});
