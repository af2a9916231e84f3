import { createSampleProject, SAMPLE_PRICES } from '../../dev/samples/sampleRecords';
import type { BackupData } from '../../src/utils/backup/backupFile';
import { BUNDLED_MATERIALS } from '../../src/utils/data/looseFillMaterials';
import { EMPTY_BUSINESS_PROFILE } from '../../src/utils/records/businessProfile';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';

export const EMPTY_BACKUP_DATA: BackupData = {
  projects: {},
  prices: {},
  materials: {},
  templates: {},
  settings: DEFAULT_SETTINGS,
  businessProfile: EMPTY_BUSINESS_PROFILE,
  currentJob: { projectId: null },
};

/** Returns data with a record of every kind that a backup holds. */
export function createBackupData(changes: Partial<BackupData> = {}): BackupData {
  return {
    projects: { maple: createSampleProject() },
    prices: Object.fromEntries(SAMPLE_PRICES.map(price => [price.id, price])),
    materials: { local: { ...BUNDLED_MATERIALS[0], id: 'local', name: 'Local cellulose', source: 'user' } },
    templates: { wall: { id: 'wall', name: '2×6 wall', layers: [] } },
    settings: { ...DEFAULT_SETTINGS, theme: 'light' },
    businessProfile: { ...EMPTY_BUSINESS_PROFILE, name: 'Sample Insulation' },
    currentJob: { projectId: 'maple' },
    ...changes,
  };
}
