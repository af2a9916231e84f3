import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { CategoryKey } from '../../utils/calculators/calculator';
import type { CodeAssembly } from '../../utils/data/codeMinimums';
import type { Hazard } from '../../utils/data/hazards';

/** What "Use as target" hands back to the calculator that opened the zone lookup. */
export interface CodeTargetParams {
  targetFieldKey: string;
  cavityR: number;
  continuousR: number;
}

export type RootStackParamList = {
  Home: undefined;
  Category: { categoryKey: CategoryKey };
  Search: undefined;
  /** With `calculationId`, edits that saved calculation of `projectId`. */
  Calculator: { calculatorKey: string; projectId?: string; calculationId?: string } & Partial<CodeTargetParams>;

  ZoneLookup: { assembly: CodeAssembly; calculatorKey: string; targetFieldKey: string };
  RValueChart: undefined;
  ZoneTable: undefined;
  SafetyGuide: { hazard?: Hazard } | undefined;
  Converters: undefined;

  Projects: undefined;
  Project: { projectId: string };
  /** Without `projectId`, creates a project. */
  ProjectEditor: { projectId?: string } | undefined;
  ShoppingList: { projectId: string };

  QuoteEditor: { projectId: string };
  QuotePreview: { projectId: string };
  InstallationRecord: { projectId: string };
  InstallationPreview: { projectId: string };
  AuditReport: { projectId: string };
  BusinessProfile: undefined;

  PriceBook: undefined;
  Backup: undefined;

  Settings: undefined;
  Materials: undefined;
  /** Without `materialId`, creates a material. */
  MaterialEditor: { materialId?: string } | undefined;
  Licenses: undefined;
};

export type RouteName = keyof RootStackParamList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

export interface RouteDefinition {
  name: RouteName;
  /** The deep link, after "depthmark://". */
  path: string;
  /** A getter, so that with inline requires a screen's modules load on its first use and not at launch. */
  getComponent(): ComponentType;
  options: NativeStackNavigationOptions;
}

export function defineRoute<Name extends RouteName>(
  name: Name,
  path: string,
  title: string,
  getComponent: () => ComponentType<ScreenProps<Name>>,
  options?: NativeStackNavigationOptions,
): RouteDefinition {
  let component: ComponentType | undefined;
  return {
    name,
    path,
    getComponent: () => (component ??= getComponent() as ComponentType),
    options: { title, ...options },
  };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
