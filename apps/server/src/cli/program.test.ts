import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { insertRoute } from '../../../../test/support/insertRoute';
import { signInMember } from '../../../../test/support/members';
import { buildTrailExtract, writeExtract } from '../../../../test/support/regionsExtract';
import { createTestContext } from '../../../../test/support/testServer';
import { createProgram } from './program';

let context;

beforeAll(async () => {
  context = await createTestContext();
  for (const [name, value] of Object.entries(context.environment)) vi.stubEnv(name, value);
});
afterAll(() => {
  vi.unstubAllEnvs();
  return context.close();
});

/** Runs a command in this process, and returns what it prints. */
async function runCommand(...commandArguments) {
  const lines = [];
  for (const method of ['log', 'warn'])
    vi.spyOn(console, method).mockImplementation((line) => lines.push(line));
  await createProgram().parseAsync(commandArguments, { from: 'user' }).finally(vi.restoreAllMocks);
  return lines.join('\n');
}

function importTrail(name) {
  return runCommand('import-region', writeExtract(buildTrailExtract()), '--name', name);
}

it('prints the progress and result of an import', async () => {
  expect(await importTrail('Rhön')).toMatch(
    /Reading the extract.*Publishing.*Imported region "Rhön"/s,
  );
});

it('lists the rejected relations on request', async () => {
  const filePath = writeExtract(buildTrailExtract({ lastWay: 1 }));

  expect(
    await runCommand('import-region', filePath, '--name', 'Rhön', '--list-rejected'),
  ).toContain('relation 1 "Ridge Trail" is too short within this extract');
});

it('lists a region until it is removed', async () => {
  await importTrail('Spessart');
  expect(await runCommand('list-regions')).toContain('Spessart');

  await runCommand('remove-region', 'Spessart');

  expect(await runCommand('list-regions')).not.toContain('Spessart');
});

it('refuses to remove an unknown region', async () => {
  await expect(runCommand('remove-region', 'Atlantis')).rejects.toThrow(
    'No region is named "Atlantis"',
  );
});

it('makes an account a moderator', async () => {
  const { id, email } = await signInMember(context);

  await runCommand('grant-moderator', email);

  expect(await context.database.models.User.findByPk(id)).toMatchObject({ isModerator: true });
});

it('prints a report without the control characters in its comment', async () => {
  const [{ id: userId }, { id: routeId }] = [
    await signInMember(context),
    await insertRoute(context.database),
  ];
  await context.database.models.Report.create({
    routeId,
    userId,
    reason: 'other',
    comment: 'Closed\u001b[2J',
    createdAt: new Date(),
  });

  expect(await runCommand('list-reports')).toContain('comment: Closed [2J');
});

it('exits with status 1 and one line for a file that is not PBF', async () => {
  const entryPath = path.join(import.meta.dirname, 'main.ts');
  const nodeArguments = [
    '--import',
    'tsx',
    entryPath,
    'import-region',
    entryPath,
    '--name',
    'Rhön',
  ];

  await expect(promisify(execFile)(process.execPath, nodeArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Cannot read .*main.ts: it is not an OpenStreetMap PBF file.*\n$/,
    ),
  });
});
