import { Command, Option } from 'commander';
import { DEFAULT_PARAMETERS, USUAL_MAX_STEP } from '../src/config/defaults';
import { LIMITS } from '../src/config/limits';
import { LAYOUTS } from '../src/config/rules';
import { stepId } from '../src/core/foundation/edits';
import type { Edits } from '../src/core/foundation/types';
import type { ParameterName } from '../src/core/ground/parameters';
import type { RunInput } from '../src/core/ground/readJob';
import { readChainage } from '../src/core/model/numbers';
import type { LayoutKind, Mark } from '../src/core/model/records';
import { formatMetres } from '../src/core/model/units';
import { BadInput, valueOf } from './badInput';

export interface Request {
  file: string;
  /** A mark's id is the option that made it, so that a fault in the mark can name it. */
  run: RunInput;
  edits: Edits;
  columns: [chainage: string, level: string] | null;
  json: boolean;
}

interface Options {
  datum: string;
  minDepth: string;
  thickness: string;
  width: string;
  wastage: string;
  maxStep?: string;
  layout: LayoutKind;
  closed?: true;
  nudge?: string;
  remove?: string[];
  deeper?: string[];
  keepClear?: string[];
  columns?: string;
  json?: true;
}

export const PARAMETER_OPTIONS: Record<ParameterName, string> = {
  datumLevel: '--datum',
  minDepth: '--min-depth',
  thickness: '--thickness',
  width: '--width',
  wastagePct: '--wastage',
  maxStep: '--max-step',
};

const EXAMPLES = `
Lengths and levels are in metres. In FILE, -2% or 1 in -40 in place of a level
is a grade or a ratio from the point before.

Examples:
  foundation-steps survey.csv --datum 100 --layout fewer
  foundation-steps survey.csv --deeper 4:5.5:98.2 --keep-clear 7:8.2 --json`;

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

const parameter = (name: Exclude<ParameterName, 'maxStep'>, value: string, help: string): Option =>
  new Option(`${PARAMETER_OPTIONS[name]} <${value}>`, help).default(DEFAULT_PARAMETERS[name], DEFAULT_PARAMETERS[name]);

const describeCommand = (): Command =>
  new Command('foundation-steps')
    .description('Works out where a strip foundation must step on sloping ground.')
    .argument('<FILE>', 'a table of chainage and level, or - for standard input')
    .addOption(parameter('datumLevel', 'M', 'the level that courses count from'))
    .addOption(parameter('minDepth', 'M', 'from the ground to the underside of the concrete'))
    .addOption(parameter('thickness', 'M', 'of the concrete'))
    .addOption(parameter('width', 'M', 'of the trench'))
    .addOption(parameter('wastagePct', 'PCT', 'added to the net volume'))
    .option(
      `${PARAMETER_OPTIONS.maxStep} <M>`,
      `the highest step (default: the most whole courses within the thickness and ${formatMetres(USUAL_MAX_STEP)})`,
    )
    .addOption(
      new Option('--layout <NAME>', 'Follow ground, Fewer steps or Block courses')
        .choices(Object.keys(LAYOUTS))
        .default('follow'),
    )
    .option('--closed', 'the run ends where it starts, so both ends share a level')
    .option('--nudge <N>', 'raise every level by N courses, or lower it if N is negative')
    .option('--remove <CHAINAGE>', 'remove the step there (repeatable)', collect)
    .option('--deeper <FROM:TO:LEVEL>', 'keep the bottom at or below LEVEL over this length (repeatable)', collect)
    .option('--keep-clear <FROM:TO>', 'keep steps and overlaps out of this length (repeatable)', collect)
    .option('--columns <CHAINAGE,LEVEL>', 'the columns to read: headings, or numbers from 1')
    .option('--json', 'print JSON, in metres and cubic metres')
    .helpOption('-h, --help', 'show this help')
    .addHelpText('after', EXAMPLES);

function partsOf(option: string, text: string, form: string, separator: string): string[] {
  const parts = text.split(separator);
  if (parts.length !== form.split(separator).length) throw new BadInput(`${option} ${text}: Give it as ${form}.`);
  return parts;
}

function deeperMark(text: string): Mark {
  const [from, to, value] = partsOf('--deeper', text, 'FROM:TO:LEVEL', ':');
  return { id: `--deeper ${text}`, kind: 'deeper', from, to, by: 'level', value, label: '' };
}

function keepClearMark(text: string): Mark {
  const [from, to] = partsOf('--keep-clear', text, 'FROM:TO', ':');
  return { id: `--keep-clear ${text}`, kind: 'keepClear', from, to, label: '' };
}

function columnNames(text: string): Request['columns'] {
  const [chainage, level] = partsOf('--columns', text, 'CHAINAGE,LEVEL', ',');
  return [chainage, level];
}

function readNudge(text: string): number {
  if (/^[+-]?\d+$/.test(text) && Math.abs(Number(text)) <= LIMITS.nudge) return Number(text);
  throw new BadInput(`--nudge: Give a whole number of courses, from -${LIMITS.nudge} to ${LIMITS.nudge}.`);
}

/** Throws a CommanderError after printing the help, and for arguments that do not fit. */
export function readArguments(args: readonly string[], print: (text: string) => void): Request {
  const command = describeCommand()
    .exitOverride()
    .configureOutput({ writeOut: print, outputError: () => {} })
    .parse(args, { from: 'user' });
  const options = command.opts<Options>();
  const { minDepth, thickness, width, layout, deeper = [], keepClear = [], remove = [] } = options;
  return {
    file: command.args[0],
    run: {
      datumMode: 'site',
      datumLevel: options.datum,
      minDepth,
      thickness,
      width,
      wastagePct: options.wastage,
      maxStep: options.maxStep ?? null,
      layout,
      closed: options.closed ?? false,
      marks: [...deeper.map(deeperMark), ...keepClear.map(keepClearMark)],
    },
    edits: {
      nudgeOffset: readNudge(options.nudge ?? '0'),
      removedStepIds: remove.map(text => stepId(valueOf(readChainage(text), `--remove ${text}`))),
    },
    columns: options.columns === undefined ? null : columnNames(options.columns),
    json: options.json ?? false,
  };
}
