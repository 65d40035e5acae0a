import path from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { createTestContext } from '../../../../test/support/testServer';
import { copyRows, queryRows, RowSpool } from '.';

const { database, config, close } = await createTestContext();
afterAll(close);

function copyAndSelect(copyIntoSamples) {
  return database.sequelize.transaction(async (transaction) => {
    await queryRows(
      database,
      'CREATE TEMP TABLE samples (label text, words text[]) ON COMMIT DROP',
      {},
      transaction,
    );
    await copyIntoSamples(transaction, 'samples (label, words)');
    return queryRows(database, 'SELECT * FROM samples', {}, transaction);
  });
}

it.each([
  ['quotes, commas and line breaks', 'a "b",\n\\.\nc', ['d"e', 'f\\g', 'h,i']],
  ['an empty string', '', []],
  ['null', null, null],
])('copies %s unchanged', async (_description, label, words) => {
  const rows = await copyAndSelect((transaction, target) =>
    copyRows(transaction, target, [[label, words]]),
  );

  expect(rows).toEqual([{ label, words }]);
});

it('copies spooled rows', async () => {
  const spool = new RowSpool(path.join(config.dataDirectory, 'samples.csv'));
  spool.addRow(['a', ['b']]);

  const rows = await copyAndSelect((transaction, target) => spool.copyInto(transaction, target));

  expect(rows).toEqual([{ label: 'a', words: ['b'] }]);
});
