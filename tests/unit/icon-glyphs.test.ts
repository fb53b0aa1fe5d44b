import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { appSourceFiles } from '@/scripts/app-sources.js';
import { ICON_POINTS, keptIconPoints } from '@/tests/support/icons';

const allNames = Object.keys(ICON_POINTS);

function nodesOf(node: ts.Node): ts.Node[] {
  const nodes = [node];
  node.forEachChild((child) => void nodes.push(...nodesOf(child)));
  return nodes;
}

/** The icon names that a type stands for. A type with many is IconName itself, which only passes a name on. */
function iconsOf(type: ts.Type): string[] {
  const names = (type.isUnion() ? type.types : [type]).flatMap((one) =>
    one.isStringLiteral() ? one.value : [],
  );
  return names.length >= allNames.length ? [] : names;
}

test('every icon that the type checker sees in use is kept in a release build', () => {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, '.');
  const paths = appSourceFiles().filter(
    (path) => /\.tsx?$/.test(path) && /icon/i.test(readFileSync(path, 'utf8')),
  );
  const program = ts.createProgram(paths, { ...options, types: [] });
  const checker = program.getTypeChecker();
  const nodes = paths.flatMap((path) => nodesOf(program.getSourceFile(path)!));
  const isIconName = (type?: ts.Type): boolean => !!type?.isUnion() && type.types.length >= allNames.length;

  // A name can be written out, put together in a template, or forced by a cast.
  const used = nodes
    .filter((node) => ts.isTemplateExpression(node) || ts.isStringLiteralLike(node))
    .filter((node) => ts.isTemplateExpression(node) || allNames.includes(node.text))
    .filter((node) => isIconName(checker.getContextualType(node)))
    .flatMap((node) =>
      ts.isTemplateExpression(node) ? iconsOf(checker.getTypeAtLocation(node)) : node.text,
    );
  const casts = nodes.filter(ts.isAsExpression).filter((node) => isIconName(checker.getTypeAtLocation(node)));

  const kept = keptIconPoints();
  expect(used).toEqual(expect.arrayContaining(['home', 'arrow-left']));
  expect(used.filter((name) => !kept.includes(ICON_POINTS[name]))).toEqual([]);
  expect(casts.map((node) => node.getText())).toEqual([]);
  expect(kept.length).toBeLessThan(allNames.length / 10);
});
