/** Records of dev/sampleData, as the `sample` fixture holds them. */
export const PROJECT_ID = 'sample-project-1';
export const FAILING_PROJECT_ID = 'sample-project-3';
export const ARCHIVED_PROJECT_ID = 'sample-project-10';

export const FLAT_SECTION_ID = `${PROJECT_ID}-section-1`;
export const RAKE_SECTION_ID = `${PROJECT_ID}-section-3`;
export const TREADS_SECTION_ID = `${PROJECT_ID}-section-8`;
export const FAILING_SECTION_ID = `${FAILING_PROJECT_ID}-section-8`;
