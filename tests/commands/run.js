// Runs the project's real commands on files in a scratch folder.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { csv } from '../transfer/import/files';

const root = path.join(__dirname, '../..');

export function run(command, args, env = {}) {
  const line = ['scripts/run.js', `scripts/${command}.js`, ...args];
  const options = { cwd: root, env: { ...process.env, ...env }, maxBuffer: Infinity };
  return new Promise((resolve) => {
    execFile(process.execPath, line, options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Runs a command on a file that exists only for that run. */
export async function runOn(command, { name, bytes }, args, env) {
  const folder = mkdtempSync(path.join(tmpdir(), 'bill-command-'));
  try {
    writeFileSync(path.join(folder, name), bytes);
    return await run(command, [name, ...args], { ...env, INIT_CWD: folder });
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Runs the forecast command on a file of bills, each with a `date` or else a `period`. */
export function runOnRows(rows, args) {
  const lines = rows.map(({ date, period, category, amountMinor, note = '' }) =>
    [date ?? period, category, (amountMinor / 100).toFixed(2), note].join(),
  );
  return runOn('forecast', csv('Date,Category,Amount,Note', ...lines), args);
}

export function jsonOf({ status, stdout, stderr }) {
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return JSON.parse(stdout);
}

export const actualsOf = ({ categories }) =>
  Object.fromEntries(categories.map(({ name, actuals }) => [name, actuals]));

export const REFUSED = { status: 1, stdout: '', stderr: expect.stringMatching(/^.{20,}\n$/) };
