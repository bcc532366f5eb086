import account from './account.json';
import builder from './builder.json';
import capture from './capture.json';
import common from './common.json';
import engine from './engine.json';
import field from './field.json';
import fill from './fill.json';
import importing from './import.json';
import languages from './languages.json';
import map from './map.json';
import monitoring from './monitoring.json';
import questions from './questions.json';
import recovery from './recovery.json';
import responses from './responses.json';
import surveys from './surveys.json';
import team from './team.json';

export default [
  engine,
  common,
  account,
  field,
  fill,
  questions,
  capture,
  monitoring,
  recovery,
  team,
  surveys,
  builder,
  importing,
  responses,
  map,
  languages,
];
