import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Table from 'lucide-react-native/icons/table';
import type { IconGlyph } from '../../components/controls/Icon';
import { FREE_PROJECT_LIMIT } from '../../utils/limits';
import type { ProFeature } from '../../utils/records/entitlement';

interface ProFeatureDescription {
  icon: IconGlyph;
  title: string;
  /** Shown when this feature opened the upgrade prompt. */
  detail: string;
}

export const PRO_FEATURES: Record<ProFeature, ProFeatureDescription> = {
  projects: {
    icon: FolderOpen,
    title: 'Unlimited projects',
    detail: `The free version holds ${FREE_PROJECT_LIMIT}. Pro holds every job you bid. Your work stays put while you decide.`,
  },
  branding: {
    icon: FileText,
    title: 'Your logo and name on quotes',
    detail: 'Every PDF goes out with your contact details and license number.',
  },
  csv: {
    icon: Table,
    title: 'CSV price import and export',
    detail: 'Load a supplier’s whole price list at once, or edit yours in a spreadsheet.',
  },
  templates: {
    icon: Layers,
    title: 'Saved assembly templates',
    detail: 'Build a wall or roof once and reuse it on any job. Your layers stay put while you decide.',
  },
  widgets: {
    icon: LayoutGrid,
    title: 'Home-screen widgets',
    detail: 'See the current job’s total and open a calculator in one tap.',
  },
};
