import alerts from './alerts.json';
import charts from './charts.json';
import common from './common.json';
import converter from './converter.json';
import costTools from './costTools.json';
import importExport from './importExport.json';
import onboarding from './onboarding.json';
import portfolios from './portfolios.json';
import premium from './premium.json';
import scan from './scan.json';
import settings from './settings.json';
import voice from './voice.json';
import watch from './watch.json';

export const en = {
  alerts,
  charts,
  common,
  converter,
  costTools,
  importExport,
  onboarding,
  portfolios,
  premium,
  scan,
  settings,
  voice,
  watch,
};
