import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import type { IconGlyph } from '../../components/controls/Icon';
import type { BackupCollections } from '../../utils/backup/backupFile';

export const BACKUP_SECTIONS: { name: keyof BackupCollections; title: string; icon: IconGlyph }[] = [
  { name: 'projects', title: 'Projects', icon: Folder },
  { name: 'prices', title: 'Prices', icon: Tag },
  { name: 'materials', title: 'Your materials', icon: Package },
  { name: 'templates', title: 'Templates', icon: Layers },
];
