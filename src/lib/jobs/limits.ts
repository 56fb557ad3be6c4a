/** Text lengths are in characters. */
export const LIMITS = {
  /** Project, client, style, rule and company names, section labels and the license line. */
  nameLength: 80,
  addressLength: 200,
  notesLength: 4000,
  citationLength: 80,
  contactLength: 200,
  quantity: 99,
  postCount: 999,
  sectionsPerProject: 500,
  logoMegabytes: 5,
  backupMegabytes: 100,
} as const;
