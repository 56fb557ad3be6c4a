import { enterValues, pressButton } from '../steps';
import type { Scene } from '../types';
import {
  FAILING_SECTION_ID,
  FLAT_SECTION_ID,
  RAKE_SECTION_ID,
  TREADS_SECTION_ID,
} from './sampleIds';

const enterRun = enterValues({ 'Run length': '72' });

export const MARKING_SCENES: Scene[] = [
  { name: 'marking-mark', path: '/', steps: [enterRun, pressButton(/^Mark 4:/)] },
  {
    name: 'marking-finish',
    path: '/',
    steps: [enterRun, pressButton(/^Mark 13:/), pressButton('Finish')],
  },
  { name: 'marking-rake', path: `/marking/${RAKE_SECTION_ID}?index=3` },
  { name: 'marking-treads', path: `/marking/${TREADS_SECTION_ID}?index=1` },
  { name: 'marking-fail', path: `/marking/${FAILING_SECTION_ID}` },
  { name: 'marking-metric', path: `/marking/${FLAT_SECTION_ID}?index=5`, fixture: 'metric' },
  { name: 'marking-long-text', path: `/marking/${FLAT_SECTION_ID}`, fixture: 'longText' },
  { name: 'marking-empty', path: '/marking/quick-calc' },
];
