import { memo, type ReactNode } from 'react';
import type { Hazard } from '../../utils/data/hazards';
import { drawHazard } from '../../utils/diagrams/hazardDrawings';
import { DiagramView } from './DiagramView';

export const HazardDrawing = memo(function HazardDrawing({ hazard }: { hazard: Hazard }): ReactNode {
  return <DiagramView diagram={drawHazard(hazard)} />;
});
