// bytes -> decode -> text -> split -> table -> columns, units and rows -> the points of a run
export { columnsNamed } from './columns';
export { decodeSurvey, refuseOversize } from './decode';
export { readSurvey } from './read';
export { parseSurvey } from './table';
export type { Answer, LeftOut, Obstacle, Survey, SurveyChoices, SurveyColumns, SurveyTable } from './types';
