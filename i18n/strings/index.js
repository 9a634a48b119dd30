import { actions } from './actions';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { fields } from './fields';
import { infiltration } from './infiltration';
import { location } from './location';
import { map } from './map';
import { measures } from './measures';
import { reports } from './reports';
import { results } from './results';
import { sessions } from './sessions';
import { settings } from './settings';
import { structure } from './structure';
import { subtests } from './subtests';
import { transfer } from './transfer';
import { trends } from './trends';
import { validation } from './validation';

/** The interface strings by scope, each as `{ en, sv }`. */
export const STRINGS = {
  actions,
  common,
  compare,
  errors,
  fields,
  infiltration,
  location,
  map,
  measures,
  reports,
  results,
  sessions,
  settings,
  structure,
  subtests,
  transfer,
  trends,
  validation,
};
