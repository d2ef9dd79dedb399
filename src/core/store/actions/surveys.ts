import { decodeSurvey, refuseOversize } from '../../ground/survey';
import type { Reading } from '../../model/reading';
import type { Thunk } from '../state';

/** Null when the user cancels. */
export const pickSurveyFile =
  (): Thunk<Promise<Reading<string> | null>> =>
  async (_dispatch, _getState, { services }) => {
    const file = await services.pickFile();
    return file && (refuseOversize(file.size) ?? decodeSurvey(await file.read()));
  };

export const readClipboard = (): Thunk<Promise<string>> => (_dispatch, _getState, context) =>
  context.services.readClipboard();
