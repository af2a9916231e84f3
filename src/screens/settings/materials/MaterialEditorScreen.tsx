import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useAppStore } from '../../../context/store/hooks';
import { selectMaterials } from '../../../context/store/useCalculationContext';
import { createCopyValues, createMaterialValues } from '../../../utils/materials/materialForm';
import { NotFound } from '../../navigation/NotFound';
import type { ScreenProps } from '../../navigation/routes';
import { BundledMaterialView } from './BundledMaterialView';
import { MaterialForm } from './MaterialForm';

export function MaterialEditorScreen({ navigation, route }: ScreenProps<'MaterialEditor'>): ReactNode {
  const materialId = route.params?.materialId;
  const store = useAppStore();
  // Read once, so that the form stays in view while the screen closes after a deletion.
  const [material] = useState(() => selectMaterials(store.getState()).find(({ id }) => id === materialId));
  const [isDuplicating, setIsDuplicating] = useState(false);
  const isNew = materialId === undefined || isDuplicating;
  const isOwn = material?.source === 'user';

  useLayoutEffect(() => {
    const existingTitle = isOwn ? 'Edit material' : 'Material';
    navigation.setOptions({ title: isNew ? 'New material' : existingTitle });
  }, [navigation, isNew, isOwn]);

  if (isNew) {
    return <MaterialForm initialValues={material ? createCopyValues(material) : {}} />;
  }
  if (!material) {
    return <NotFound subject="Material" />;
  }
  return isOwn ? (
    <MaterialForm savedMaterial={material} initialValues={createMaterialValues(material)} />
  ) : (
    <BundledMaterialView material={material} onDuplicate={() => setIsDuplicating(true)} />
  );
}
