import {
  enterValues,
  fillField,
  focusField,
  pressButton,
  scrollTo,
  selectOption,
  waitForText,
} from '../steps';
import type { Scene } from '../types';

const STAIR_VALUES = { Rise: '7 1/2', Tread: '10' };
const enterRun = enterValues({ 'Run length': '72' });
const selectRake = selectOption('Stair rake');
const openSave = pressButton('Save this layout');

export const QUICK_CALC_SCENES: Scene[] = [
  { name: 'quick-calc-empty', path: '/' },
  {
    name: 'quick-calc-keypad',
    path: '/',
    steps: [focusField('Run length'), pressButton('7'), pressButton('2')],
  },
  { name: 'quick-calc-pass', path: '/', steps: [enterRun] },
  { name: 'quick-calc-marks', path: '/', steps: [enterRun, scrollTo('bottom')] },
  {
    name: 'quick-calc-fail',
    path: '/',
    steps: [enterRun, pressButton('Remove a baluster'), pressButton('Remove a baluster')],
  },
  { name: 'quick-calc-error', path: '/', steps: [enterValues({ 'Run length': '1/0' })] },
  {
    name: 'quick-calc-rake',
    path: '/',
    steps: [selectRake, enterValues({ 'Run length': '72', ...STAIR_VALUES })],
  },
  {
    name: 'quick-calc-rake-keypad',
    path: '/',
    steps: [selectRake, enterRun, fillField('Rise', '7 1/2')],
  },
  {
    name: 'quick-calc-treads',
    path: '/',
    steps: [
      selectRake,
      selectOption('On the treads'),
      enterValues({ ...STAIR_VALUES, 'Number of treads': '5' }),
    ],
  },
  {
    name: 'quick-calc-options',
    path: '/',
    steps: [pressButton(/^More options/), scrollTo('bottom')],
  },
  { name: 'quick-calc-style-picker', path: '/', steps: [pressButton(/^Wood 2x2/)] },
  { name: 'quick-calc-rule-picker', path: '/', steps: [pressButton(/^Guard openings/)] },
  {
    name: 'quick-calc-metric',
    path: '/',
    fixture: 'metric',
    steps: [enterValues({ 'Run length': '1800' })],
  },
  {
    name: 'quick-calc-metric-keypad',
    path: '/',
    fixture: 'metric',
    steps: [fillField('Run length', '1800')],
  },
  { name: 'save-to-project', path: '/', steps: [enterRun, openSave] },
  { name: 'save-to-project-new', path: '/', fixture: 'empty', steps: [enterRun, openSave] },
  {
    name: 'save-to-project-saved',
    path: '/',
    hasSideEffects: true,
    steps: [enterRun, openSave, pressButton(/^Back deck/), waitForText('Section saved')],
  },
  { name: 'save-to-project-empty', path: '/edit/save-to-project' },
];
