import type { ReactNode } from 'react';
import { Badge } from '../../components/controls/Badge';
import type { Option } from '../../components/controls/Chips';
import type { ColorName } from '../../utils/colors';
import type { Project } from '../../utils/records/project';

export const STATUS_OPTIONS: Record<Project['status'], Option<Project['status']> & { color: ColorName }> = {
  draft: { value: 'draft', label: 'Draft', description: 'Still measuring and pricing', color: 'secondaryText' },
  quoted: { value: 'quoted', label: 'Quoted', description: 'The customer has the quote', color: 'info' },
  won: { value: 'won', label: 'Won', description: 'The customer said yes', color: 'success' },
  done: { value: 'done', label: 'Done', description: 'The work is finished', color: 'text' },
};

export function StatusBadge({ status }: Pick<Project, 'status'>): ReactNode {
  const { label, color } = STATUS_OPTIONS[status];
  return <Badge label={label} color={color} />;
}
