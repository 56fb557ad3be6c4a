import { enterValues, pressButton, selectOption } from '../steps';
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
  {
    name: 'marking-rake-caveat',
    path: '/',
    steps: [
      selectOption('Stair rake'),
      enterValues({ 'Run length': '72', Rise: '7 1/2', Tread: '10' }),
      pressButton(/^Mark 4:/),
    ],
  },
  { name: 'marking-treads', path: `/marking/${TREADS_SECTION_ID}?index=1` },
  { name: 'marking-fail', path: `/marking/${FAILING_SECTION_ID}` },
  {
    name: 'marking-finish-next-section',
    path: `/marking/${TREADS_SECTION_ID}?index=1`,
    fixture: 'longJob',
    steps: [pressButton('Finish')],
  },
  {
    name: 'marking-finish-fail',
    path: `/marking/${FAILING_SECTION_ID}`,
    steps: [pressButton('Finish')],
  },
  { name: 'marking-metric', path: `/marking/${FLAT_SECTION_ID}?index=5`, fixture: 'metric' },
  { name: 'marking-long-text', path: `/marking/${FLAT_SECTION_ID}`, fixture: 'longText' },
  { name: 'marking-invalid', path: `/marking/${FLAT_SECTION_ID}`, fixture: 'invalidRuns' },
  { name: 'marking-empty', path: '/marking/quick-calc' },
];
