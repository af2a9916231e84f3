import { looseFillMaterialSchema } from '../data/looseFillMaterials';
import { businessProfileSchema } from './businessProfile';
import { draftSchema } from './draft';
import { entitlementSchema } from './entitlement';
import { priceBookItemSchema } from './priceBookItem';
import { currentJobSchema, projectSchema } from './project';
import type { RecordFormat } from './recordFormat';
import { settingsSchema } from './settings';
import { templateSchema } from './template';

/** State slices that map ids to records. Each record is stored under "<name>/<id>". */
export const COLLECTION_FORMATS = {
  projects: { schema: projectSchema, migrations: [] },
  prices: { schema: priceBookItemSchema, migrations: [] },
  materials: { schema: looseFillMaterialSchema, migrations: [] },
  templates: { schema: templateSchema, migrations: [] },
  drafts: { schema: draftSchema, migrations: [] },
} satisfies Record<string, RecordFormat>;

/** State slices that are one record, stored under "<name>". */
export const SINGLETON_FORMATS = {
  settings: { schema: settingsSchema, migrations: [] },
  currentJob: { schema: currentJobSchema, migrations: [] },
  businessProfile: { schema: businessProfileSchema, migrations: [] },
  entitlement: { schema: entitlementSchema, migrations: [] },
} satisfies Record<string, RecordFormat>;
