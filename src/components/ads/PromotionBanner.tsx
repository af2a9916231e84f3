import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Table from 'lucide-react-native/icons/table';
import { useEffect, type ReactNode } from 'react';
import type { AdBannerProps } from '../../context/services/services';
import { useServices } from '../../context/services/ServicesContext';
import { ListCard } from '../controls/Card';
import { IconTile } from '../controls/Icon';
import { ListRow } from '../controls/ListRow';

const PROMOTIONS = [
  {
    feature: 'branding',
    icon: FileText,
    title: 'Your logo on every quote',
    subtitle: 'Depthmark Pro. Pay once, keep it.',
  },
  {
    feature: 'projects',
    icon: FolderOpen,
    title: 'Keep every job you bid',
    subtitle: 'Depthmark Pro has no project limit.',
  },
  {
    feature: 'csv',
    icon: Table,
    title: 'Load your supplier’s prices',
    subtitle: 'Depthmark Pro reads CSV price lists.',
  },
  { feature: 'widgets', icon: LayoutGrid, title: 'Today’s job at a glance', subtitle: 'Depthmark Pro adds widgets.' },
] as const;

/** The shipped `AdBanner`: the app's own bundled promotions, one per day. It makes no network request. */
export function PromotionBanner({ onLoad, onOpenOffer }: AdBannerProps): ReactNode {
  const { clock } = useServices();
  useEffect(onLoad, [onLoad]);
  const { feature, icon, title, subtitle } = PROMOTIONS[clock.getNow().getDate() % PROMOTIONS.length] ?? PROMOTIONS[0];
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile glyph={icon} />}
        onPress={() => onOpenOffer(feature)}
      />
    </ListCard>
  );
}
