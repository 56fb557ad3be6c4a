import { DEFAULT_RULE_ID, DEFAULT_STYLE_ID } from '../../../src/lib/catalog/builtInCatalog';
import { SAMPLE_RULE_ID, SAMPLE_STYLE_ID } from '../../sampleData/sampleSections';
import { fillField, pressButton } from '../steps';
import type { Scene } from '../types';

export const CATALOG_SCENES: Scene[] = [
  { name: 'styles-list', path: '/styles' },
  { name: 'styles-no-matches', path: '/styles', steps: [fillField('Search styles', 'marble')] },
  { name: 'styles-metric', path: '/styles', fixture: 'metric' },
  { name: 'style-built-in', path: `/styles/${DEFAULT_STYLE_ID}` },
  { name: 'style-custom', path: `/styles/${SAMPLE_STYLE_ID}` },
  { name: 'style-long-text', path: `/styles/${SAMPLE_STYLE_ID}`, fixture: 'longText' },
  { name: 'style-usage', path: `/usage?recordType=style&id=${SAMPLE_STYLE_ID}` },
  { name: 'style-not-found', path: '/styles/missing' },
  { name: 'style-editor-filled', path: `/edit/style?styleId=${SAMPLE_STYLE_ID}` },
  { name: 'style-editor-error', path: '/edit/style', steps: [pressButton('Save style')] },
  { name: 'rules-list', path: '/rules' },
  { name: 'rule-built-in', path: `/rules/${DEFAULT_RULE_ID}` },
  { name: 'rule-long-text', path: `/rules/${SAMPLE_RULE_ID}`, fixture: 'longText' },
  { name: 'rule-editor-filled', path: `/edit/rule?ruleId=${SAMPLE_RULE_ID}` },
  { name: 'rule-editor-error', path: '/edit/rule', steps: [pressButton('Save rule')] },
];
