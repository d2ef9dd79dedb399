import { createReadStream } from 'node:fs';
import { getSystemErrorMap } from 'node:util';
import {
  columnsNamed,
  decodeSurvey,
  parseSurvey,
  readSurvey,
  refuseOversize,
  type Obstacle,
  type Survey,
} from '../src/core/ground/survey';
import { BadInput, valueOf } from './badInput';
import type { Request } from './options';

/** Stops one chunk past the limit, so that an endless stream is refused too. */
async function readToLimit(source: AsyncIterable<Uint8Array>, name: string): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of source) {
      chunks.push(chunk);
      size += chunk.length;
      if (refuseOversize(size)) break;
    }
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new BadInput(`${name}: It cannot be read (${getSystemErrorMap().get(errno)?.[1] ?? message}).`);
  }
  return Buffer.concat(chunks);
}

/** The app offers answers to tap. Here only the columns have an option, and anything else is mended in the file. */
const explain = ({ message, ask }: Obstacle): string =>
  ask === 'columns' ? `${message} Choose with --columns CHAINAGE,LEVEL, by heading or by number from 1.` : message;

export async function loadSurvey({ file, columns }: Request, stdin: () => AsyncIterable<Uint8Array>): Promise<Survey> {
  const name = file === '-' ? 'standard input' : file;
  const bytes = await readToLimit(file === '-' ? stdin() : createReadStream(file), name);
  const table = valueOf(parseSurvey(valueOf(decodeSurvey(bytes), name)), name);
  const survey = readSurvey(table, columns ? { columns: valueOf(columnsNamed(table, ...columns), '--columns') } : {});
  if (survey.obstacle) throw new BadInput(`${name}: ${explain(survey.obstacle)}`);
  return survey;
}
