import { spawnSync } from 'node:child_process';

function listRuleIds(filePath, importPath) {
  const input = `export { value } from '${importPath}';\n`;
  const commandArguments = ['eslint', '--stdin', '--stdin-filename', filePath, '--format', 'json'];
  const { stdout } = spawnSync('npx', commandArguments, { input, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map((message) => message.ruleId);
}

it('rejects an import from a higher area', () => {
  expect(
    listRuleIds('lib/features/furnace/burden/createBurden.ts', '@/lib/features/operations/casts/casts'),
  ).toContain('@typescript-eslint/no-restricted-imports');
});
