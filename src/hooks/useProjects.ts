import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { countProjects, listProjects, type ProjectQuery } from '@/lib/database/projectList';
import type { SqlReader } from '@/lib/database/types';
import type { ProjectSummary } from '@/lib/jobs/types';
import { useDatabase } from '@/providers/DatabaseProvider';

export type ProjectListOptions = Omit<ProjectQuery, 'offset'>;

export interface ProjectListData {
  projects: ProjectSummary[];
  /** The options that produced `projects`. They lag behind the requested ones during a read. */
  options: ProjectListOptions;
  /** Search matches that `isArchived` excludes. 0 without a search. */
  excludedMatchCount: number;
}

async function readPage(reader: SqlReader, options: ProjectListOptions, offset: number) {
  const page = await listProjects(reader, { ...options, offset });
  const excludedMatchCount =
    offset === 0 && options.searchText
      ? await countProjects(reader, { ...options, isArchived: !options.isArchived })
      : 0;
  return { ...page, options, excludedMatchCount };
}

function joinPages({ pages }: InfiniteData<ProjectListData>): ProjectListData {
  const { options = {}, excludedMatchCount = 0 } = pages[0] ?? {};
  return { projects: pages.flatMap((page) => page.projects), options, excludedMatchCount };
}

/** Keeps the previous result while the next one loads, so that a search does not flicker. */
export function useProjects(options: ProjectListOptions = {}) {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ['projects', options],
    queryFn: ({ pageParam }) => database.read((reader) => readPage(reader, options, pageParam)),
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
