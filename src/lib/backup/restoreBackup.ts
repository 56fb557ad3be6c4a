import { writeBranding } from '../database/branding';
import { readCatalog } from '../database/catalog';
import { toRuleRow } from '../database/customRules';
import { toStyleRow } from '../database/customStyles';
import { refreshProjects, toProjectRow } from '../database/projectRows';
import { attachSnapshot, toSectionRow } from '../database/sectionRows';
import { writeSettings } from '../database/settings';
import type { Stores, Transaction } from '../database/types';
import { insertRows, splitIntoBatches } from '../database/writeRows';
import { readWorksiteDefault, writeWorksiteDefault } from '../settings/worksiteDefault';
import { discardFile } from '../storage/discardFiles';
import { getLogoPath } from '../storage/paths';
import type { Backup } from './backupSchema';
import { planRestore, type RestorePlan } from './planRestore';
import { readLocalData } from './readLocalData';
import type { RestoreSummary } from './types';

/** `fraction` rises from 0, and is 1 only once everything is saved. */
type ProgressCallback = (fraction: number) => void;

export async function previewRestore(stores: Stores, backup: Backup): Promise<RestoreSummary> {
  const { database, keyValueStore } = stores;
  const worksiteDefault = await readWorksiteDefault(keyValueStore);
  const local = await database.read(readLocalData);
  return planRestore(backup, local, worksiteDefault, database.createId).summary;
}

/** Plans again inside its transaction, so data that changed since the preview is safe. */
export async function restoreBackup(
  { database, files, keyValueStore }: Stores,
  backup: Backup,
  onProgress: ProgressCallback = () => undefined,
): Promise<RestoreSummary> {
  onProgress(0);
  const localWorksiteDefault = await readWorksiteDefault(keyValueStore);
  const logoPath = getLogoPath(database.createId());

  async function applyBackup(transaction: Transaction): Promise<RestorePlan> {
    const local = await readLocalData(transaction);
    const plan = planRestore(backup, local, localWorksiteDefault, transaction.createId);
    await insertRecords(transaction, plan, onProgress);
    if (plan.settings.outcome === 'restored') {
      await writeSettings(transaction, { ...local.settings, ...plan.settings.changes });
    }
    if (plan.branding.outcome === 'restored') {
      const { logoPngBase64, ...textChanges } = plan.branding.changes;
      const branding = { ...local.branding, ...textChanges };
      if (logoPngBase64) await files.writeBase64(logoPath, logoPngBase64);
      await writeBranding(transaction, logoPngBase64 ? { ...branding, logoPath } : branding);
    }
    return plan;
  }

  const { summary, settings } = await database.write(applyBackup).catch(async (error: unknown) => {
    await discardFile(files, logoPath);
    throw error;
  });
  const { worksiteDefault = null } = settings.changes;
  if (worksiteDefault !== null) await writeWorksiteDefault(keyValueStore, worksiteDefault);
  onProgress(1);
  return summary;
}

async function insertRecords(
  transaction: Transaction,
  { styles, rules, projects }: RestorePlan,
  onProgress: ProgressCallback,
): Promise<void> {
  await insertRows(transaction, 'custom_styles', styles.additions.map(toStyleRow));
  await insertRows(transaction, 'custom_rules', rules.additions.map(toRuleRow));
  await insertRows(transaction, 'projects', projects.additions.map(toProjectRow));

  const catalog = await readCatalog(transaction);
  const batches = splitIntoBatches(projects.sectionAdditions);
  for (const [index, batch] of batches.entries()) {
    const sections = batch.map((section) => attachSnapshot(section, catalog, transaction.time));
    await insertRows(transaction, 'sections', sections.map(toSectionRow));
    onProgress((index + 1) / (batches.length + 1));
  }
  const projectIds = projects.additions.map(({ id }) => id);
  await refreshProjects(transaction, projectIds, null);
}
