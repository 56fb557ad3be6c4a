import { DEFAULT_RULE_ID, DEFAULT_STYLE_ID } from '../../../src/lib/catalog/builtInCatalog';
import { SAMPLE_RULE_ID, SAMPLE_STYLE_ID } from '../../sampleData/sampleSections';
import { fillField, pressButton, scrollTo, waitForText } from '../steps';
import type { Scene } from '../types';

const STYLE_PATH = `/styles/${SAMPLE_STYLE_ID}`;
const STYLE_USAGE_PATH = `/usage?recordType=style&id=${SAMPLE_STYLE_ID}`;
const STYLE_EDITOR_PATH = `/edit/style?styleId=${SAMPLE_STYLE_ID}`;
const RULE_PATH = `/rules/${SAMPLE_RULE_ID}`;

export const CATALOG_SCENES: Scene[] = [
  { name: 'styles-list', path: '/styles' },
  { name: 'styles-no-custom', path: '/styles', fixture: 'empty' },
  { name: 'styles-no-matches', path: '/styles', steps: [fillField('Search styles', 'marble')] },
  { name: 'styles-metric', path: '/styles', fixture: 'metric' },
  { name: 'style-built-in', path: `/styles/${DEFAULT_STYLE_ID}` },
  { name: 'style-custom', path: STYLE_PATH },
  { name: 'style-bottom', path: STYLE_PATH, steps: [waitForText('Used by'), scrollTo('bottom')] },
  { name: 'style-long-text', path: STYLE_PATH, fixture: 'longText' },
  { name: 'style-usage', path: STYLE_USAGE_PATH },
  { name: 'style-usage-empty', path: STYLE_USAGE_PATH, fixture: 'noSections' },
  { name: 'style-not-found', path: '/styles/missing' },
  {
    name: 'style-delete-dialog',
    path: STYLE_PATH,
    fixture: 'noSections',
    steps: [pressButton('Delete this style')],
  },
  { name: 'style-editor-new', path: '/edit/style' },
  { name: 'style-editor-filled', path: STYLE_EDITOR_PATH },
  {
    name: 'style-editor-bottom',
    path: STYLE_EDITOR_PATH,
    steps: [waitForText('Material'), scrollTo('bottom')],
  },
  { name: 'style-editor-keypad', path: STYLE_EDITOR_PATH, steps: [fillField('Width', '1 5/8')] },
  { name: 'style-editor-error', path: '/edit/style', steps: [pressButton('Save style')] },
  {
    name: 'style-editor-recalculate-dialog',
    path: STYLE_EDITOR_PATH,
    steps: [fillField('Narrowest width', '1/2'), pressButton('Save style')],
  },
  { name: 'rules-list', path: '/rules' },
  { name: 'rule-built-in', path: `/rules/${DEFAULT_RULE_ID}` },
  { name: 'rule-bottom', path: RULE_PATH, steps: [waitForText('Used by'), scrollTo('bottom')] },
  { name: 'rule-long-text', path: RULE_PATH, fixture: 'longText' },
  {
    name: 'rule-delete-dialog',
    path: RULE_PATH,
    fixture: 'noSections',
    steps: [pressButton('Delete this code rule')],
  },
  { name: 'rule-editor-filled', path: `/edit/rule?ruleId=${SAMPLE_RULE_ID}` },
  { name: 'rule-editor-keypad', path: '/edit/rule', steps: [fillField('Maximum opening', '100')] },
  { name: 'rule-editor-error', path: '/edit/rule', steps: [pressButton('Save rule')] },
];
