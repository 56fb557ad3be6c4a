import { fillField, pressButton, scrollTo, waitForIdle } from '../steps';
import type { Scene } from '../types';
import { ARCHIVED_PROJECT_ID, FAILING_PROJECT_ID, PROJECT_ID } from './sampleIds';

const PROJECT_PATH = `/projects/${PROJECT_ID}`;
const openMenu = pressButton('Project menu');

export const PROJECT_SCENES: Scene[] = [
  { name: 'project-detail', path: PROJECT_PATH },
  {
    name: 'project-fail',
    path: `/projects/${FAILING_PROJECT_ID}`,
    steps: [waitForIdle, scrollTo('bottom')],
  },
  { name: 'project-archived', path: `/projects/${ARCHIVED_PROJECT_ID}` },
  { name: 'project-empty', path: PROJECT_PATH, fixture: 'noSections' },
  { name: 'project-long-text', path: PROJECT_PATH, fixture: 'longText' },
  { name: 'project-invalid', path: PROJECT_PATH, fixture: 'invalidRuns' },
  { name: 'project-metric', path: PROJECT_PATH, fixture: 'metric' },
  { name: 'project-not-found', path: '/projects/missing' },
  { name: 'project-menu', path: PROJECT_PATH, steps: [openMenu] },
  {
    name: 'project-delete-dialog',
    path: PROJECT_PATH,
    steps: [openMenu, pressButton('Delete project')],
  },
  { name: 'project-reorder', path: `${PROJECT_PATH}/reorder` },
  { name: 'project-reorder-long-text', path: `${PROJECT_PATH}/reorder`, fixture: 'longText' },
  { name: 'project-editor-new', path: '/edit/project' },
  {
    name: 'project-editor-suggestions',
    path: '/edit/project',
    steps: [fillField('Client name', 'Sam')],
  },
  { name: 'project-editor-filled', path: `/edit/project?projectId=${PROJECT_ID}` },
  { name: 'project-editor-error', path: '/edit/project', steps: [pressButton('Save project')] },
  {
    name: 'project-editor-discard-dialog',
    path: '/job-book',
    steps: [
      pressButton('New project'),
      fillField('Project name', 'Side deck'),
      pressButton('Close'),
    ],
  },
  {
    name: 'materials-bottom',
    path: `${PROJECT_PATH}/materials`,
    steps: [waitForIdle, scrollTo('bottom')],
  },
  { name: 'materials', path: `${PROJECT_PATH}/materials` },
  { name: 'materials-fail', path: `/projects/${FAILING_PROJECT_ID}/materials` },
  { name: 'materials-long-text', path: `${PROJECT_PATH}/materials`, fixture: 'longText' },
  { name: 'materials-metric', path: `${PROJECT_PATH}/materials`, fixture: 'metric' },
  { name: 'materials-empty', path: `${PROJECT_PATH}/materials`, fixture: 'noSections' },
];
