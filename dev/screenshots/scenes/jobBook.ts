import { fillField, pressButton, selectOption, waitForText } from '../steps';
import type { Scene } from '../types';
import { longPressRow, swipeRowLeft } from './rowSteps';

export const JOB_BOOK_SCENES: Scene[] = [
  { name: 'job-book-empty', path: '/job-book', fixture: 'empty' },
  { name: 'job-book-list', path: '/job-book' },
  { name: 'job-book-long-text', path: '/job-book', fixture: 'longText' },
  { name: 'job-book-invalid', path: '/job-book', fixture: 'invalidRuns' },
  { name: 'job-book-archived', path: '/job-book', steps: [selectOption(/^Archived/)] },
  { name: 'job-book-search', path: '/job-book', steps: [fillField('Search projects', 'deck')] },
  {
    name: 'job-book-no-matches',
    path: '/job-book',
    steps: [fillField('Search projects', 'gazebo')],
  },
  { name: 'job-book-sort-menu', path: '/job-book', steps: [pressButton('Sort projects')] },
  { name: 'job-book-swipe', path: '/job-book', steps: [swipeRowLeft('Back deck')] },
  { name: 'job-book-card-menu', path: '/job-book', steps: [longPressRow('Back deck')] },
  {
    name: 'job-book-all-archived-toast',
    path: '/job-book',
    fixture: 'noSections',
    hasSideEffects: true,
    steps: [longPressRow('Back deck'), pressButton('Archive project'), waitForText(/^Archived “/)],
  },
  { name: 'job-book-client', path: '/clients?name=Sample%20Client' },
];
