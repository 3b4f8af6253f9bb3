import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import type { Database } from '../db/database.ts';
import { AppError } from '../errors.ts';
import { setSuspendedAt } from '../identity/users.ts';
import type { MediaContext } from '../media/files.ts';
import { openReports, readReport, resolveReport } from './queue.ts';

const USAGE = `Usage: npm run moderate -- <command>
  list                          the open reports, oldest first
  show <report> [--to <folder>] one report, with its file saved for viewing
  resolve <report>              close a report and erase its copy
  suspend <user>                stop a user from starting jobs
  reinstate <user>              lift a suspension`;

// Escape sequences, carriage returns and direction overrides could redraw or reorder the screen.
const TERMINAL_CONTROLS = /[^\P{Cc}\n\t]|[\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Runs one of the operator's commands, and returns what to print. */
export async function moderate(context: MediaContext, args: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { to: { type: 'string', default: tmpdir() } },
  });
  const [command, ...ids] = positionals;

  switch (command) {
    case 'list':
      return list(context.db);
    case 'show':
      return show(context, onlyId(ids), values.to);
    case 'resolve':
      await resolveReport(context, onlyId(ids));
      return 'Resolved, and its copy erased.';
    case 'suspend':
      await markUser(context.db, onlyId(ids), context.now());
      return 'Suspended.';
    case 'reinstate':
      await markUser(context.db, onlyId(ids), null);
      return 'Reinstated.';
    default:
      throw new AppError('invalid_input', USAGE);
  }
}

function onlyId(ids: string[]): string {
  const { data } = z.tuple([z.guid()]).safeParse(ids);
  if (!data) throw new AppError('invalid_input', `Give one id, as "list" prints it.\n${USAGE}`);
  return data[0];
}

async function markUser(db: Database, userId: string, suspendedAt: Date | null): Promise<void> {
  const found = await setSuspendedAt(db, userId, suspendedAt);
  if (!found) throw new AppError('not_found', 'No such user');
}

async function list(db: Database): Promise<string> {
  const lines = (await openReports(db)).map(
    ({ id, createdAt, userId, reason, tool }) =>
      `${createdAt.toISOString()}  report ${id}  user ${userId}  ${reason}  ${tool ?? '-'}`,
  );
  return lines.join('\n') || 'No open reports.';
}

async function show({ db, media }: MediaContext, id: string, folder: string): Promise<string> {
  const report = await readReport(db, id);
  const lines = [
    `Report:   ${report.id}`,
    `User:     ${report.userId}`,
    `Job:      ${report.jobId} (${report.tool ?? 'not known to the server'})`,
    `Reason:   ${report.reason}`,
    `Sent:     ${report.createdAt.toISOString()}`,
    `Resolved: ${report.resolvedAt?.toISOString() ?? 'no'}`,
  ];
  if (report.fileId && report.fileName && !report.resolvedAt) {
    const path = resolve(folder, report.fileName);
    await writeFile(path, await media.store.read(report.fileId), { mode: 0o600 });
    lines.push(`File:     ${path}`);
  }
  if (report.comment) lines.push('Comment:', quoted(report.comment));
  if (report.content) lines.push('Reported text:', quoted(report.content));
  return lines.join('\n');
}

/** Spells out control characters, and marks each line so that none can pass for one of ours. */
function quoted(text: string): string {
  return text
    .replace(TERMINAL_CONTROLS, (control) => `\\u{${control.charCodeAt(0).toString(16)}}`)
    .replace(/^/gm, '> ');
}
