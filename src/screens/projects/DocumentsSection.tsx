import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactNode } from 'react';
import { ListCard } from '../../components/controls/Card';
import { IconTile } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { SectionHeader } from '../../components/controls/SectionHeader';

const DOCUMENTS = [
  {
    route: 'QuoteEditor',
    title: 'Quote details',
    subtitle: 'Discount, tax, deposit and terms',
    icon: FilePen,
    color: 'warning',
  },
  {
    route: 'InstallationRecord',
    title: 'Installation record',
    subtitle: 'What went in, for the customer',
    icon: ClipboardCheck,
    color: 'info',
  },
  {
    route: 'AuditReport',
    title: 'Audit report',
    subtitle: 'Gap to code, heat loss and payback',
    icon: Gauge,
    color: 'success',
  },
] as const;

export const DocumentsSection = memo(function DocumentsSection({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Documents" />
      <ListCard>
        {DOCUMENTS.map(({ route, title, subtitle, icon, color }) => (
          <ListRow
            key={route}
            title={title}
            subtitle={subtitle}
            leading={<IconTile glyph={icon} color={color} />}
            onPress={() => navigation.navigate(route, { projectId })}
          />
        ))}
      </ListCard>
    </>
  );
});
