import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listProjects, type ProjectQuery } from '@/lib/database/projectList';
import type { ProjectPage, ProjectSummary } from '@/lib/jobs/types';
import { useDatabase } from '@/providers/DatabaseProvider';

export type ProjectListOptions = Omit<ProjectQuery, 'offset'>;

export interface ProjectListData {
  projects: ProjectSummary[];
  /** The options that produced `projects`. They lag behind the requested ones during a read. */
  options: ProjectListOptions;
}

function joinPages({
  pages,
}: InfiniteData<ProjectPage & { options: ProjectListOptions }>): ProjectListData {
  return { projects: pages.flatMap((page) => page.projects), options: pages[0]?.options ?? {} };
}

/** Keeps the previous result while the next one loads, so that a search does not flicker. */
export function useProjects(options: ProjectListOptions = {}) {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ['projects', options],
    queryFn: async ({ pageParam: offset }) => ({
      ...(await listProjects(database, { ...options, offset })),
      options,
    }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    select: joinPages,
  });

  function loadNextPage() {
    // By default, fetchNextPage cancels the refetch that follows a write.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
