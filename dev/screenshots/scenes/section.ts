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
import {
  FAILING_SECTION_ID,
  FLAT_SECTION_ID,
  PROJECT_ID,
  RAKE_SECTION_ID,
  TREADS_SECTION_ID,
} from './sampleIds';

const SECTION_PATH = `/sections/${FLAT_SECTION_ID}`;
const MOVE_PATH = `/edit/move-section?sectionId=${FLAT_SECTION_ID}`;
const NEW_SECTION_PATH = `/edit/section?projectId=${PROJECT_ID}`;
const SPLIT_PATH = `/edit/split-run?projectId=${PROJECT_ID}`;
const enterSplit = enterValues({ 'Overall length': "24'", 'Longest opening': '72' });

export const SECTION_SCENES: Scene[] = [
  { name: 'section-flat', path: SECTION_PATH },
  {
    name: 'section-details',
    path: SECTION_PATH,
    steps: [waitForText('Materials'), scrollTo('bottom')],
  },
  { name: 'section-rake', path: `/sections/${RAKE_SECTION_ID}` },
  { name: 'section-treads', path: `/sections/${TREADS_SECTION_ID}` },
  { name: 'section-fail', path: `/sections/${FAILING_SECTION_ID}` },
  { name: 'section-long-text', path: SECTION_PATH, fixture: 'longText' },
  { name: 'section-invalid', path: SECTION_PATH, fixture: 'invalidRuns' },
  { name: 'section-not-found', path: '/sections/missing' },
  { name: 'section-menu', path: SECTION_PATH, steps: [pressButton('Section menu')] },
  {
    name: 'section-delete-dialog',
    path: SECTION_PATH,
    steps: [pressButton('Section menu'), pressButton('Delete section')],
  },
  {
    name: 'section-move-new-project',
    path: MOVE_PATH,
    steps: [selectOption('New project')],
  },
  { name: 'section-move', path: MOVE_PATH },
  { name: 'section-editor-new', path: NEW_SECTION_PATH, fixture: 'noSections' },
  {
    name: 'section-editor-error',
    path: NEW_SECTION_PATH,
    fixture: 'noSections',
    steps: [pressButton('Save')],
  },
  { name: 'section-editor-filled', path: `/edit/section?sectionId=${RAKE_SECTION_ID}` },
  {
    name: 'section-editor-fail-bottom',
    path: `/edit/section?sectionId=${FAILING_SECTION_ID}`,
    steps: [waitForText('Materials and notes'), scrollTo('bottom')],
  },
  {
    name: 'section-editor-saved',
    path: NEW_SECTION_PATH,
    fixture: 'noSections',
    hasSideEffects: true,
    steps: [
      waitForText('Materials and notes'),
      fillField('Run length', '72'),
      pressButton('Save and add another'),
      waitForText(/^Saved “/),
    ],
  },
  {
    name: 'section-editor-project-full',
    path: NEW_SECTION_PATH,
    fixture: 'fullJob',
    steps: [waitForText('This project is full')],
  },
  { name: 'split-run-empty', path: SPLIT_PATH },
  {
    name: 'split-run-result',
    path: SPLIT_PATH,
    steps: [enterSplit],
  },
  { name: 'split-run-marks', path: SPLIT_PATH, steps: [enterSplit, scrollTo('bottom')] },
  {
    name: 'split-run-keypad',
    path: SPLIT_PATH,
    steps: [enterSplit, focusField('Longest opening')],
  },
];
