// Shows what the app would make of files: npm run -s inspect -- FILE... (see docs/development.md).
import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { connect } from '@/db/connection';
import { readFullDay } from '@/rules/import/cells/dates';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { fromDate } from '@/utils/days';
import { AgentError, explain } from '@/utils/errors';
import { inspectDue } from './inspect/due';
import { inspectImport } from './inspect/imports';
import { inspectLapsed } from './inspect/lapsed';
import { withMessages } from './inspect/messages';
import { inspectMonths } from './inspect/months';
import { inspectPolicies } from './inspect/policies';
import { openNodeDriver } from './node/sqlite-driver';

const text = { type: 'string' } as const;

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      today: text,
      lead: { ...text, default: '15' },
      from: text,
      to: text,
      messages: text,
      query: { ...text, default: '{}' },
    },
  });
  const day = (name: 'today' | 'from' | 'to') => {
    const read = readFullDay(values[name] ?? '');
    if (read === null) throw new AgentError(`--${name} needs a day, such as 2027-01-06.`);
    return read;
  };
  if (positionals.length === 0) {
    throw new AgentError(
      'Usage: inspect FILE... [--today DAY] [--lead DAYS] [--from DAY --to DAY] [--query JSON] [--messages LANGUAGE]'
    );
  }
  if (!/^\d+$/.test(values.lead)) throw new AgentError('--lead needs a number of days.');
  const today = values.today ? day('today') : fromDate(new Date());

  await connect(openNodeDriver());
  const imports = [];
  for (const path of positionals) {
    const file = {
      name: basename(path),
      mimeType: '',
      size: statSync(path).size,
      read: async () => readFileSync(path),
    };
    const plan = await planImport(file, today);
    await commitImport(plan);
    imports.push(inspectImport(plan));
  }
  const policies = await inspectPolicies(JSON.parse(values.query), today);
  return {
    imports,
    policies: values.messages ? await withMessages(policies, values.messages, today) : policies,
    due: await inspectDue(today, Number(values.lead)),
    lapsed: await inspectLapsed(today),
    months:
      values.from || values.to
        ? await inspectMonths({ from: day('from'), to: day('to') }, today)
        : undefined,
  };
}

main().then(
  (result) => console.log(JSON.stringify(result)),
  (error) => {
    console.error(explain(error));
    process.exitCode = 1;
  }
);
