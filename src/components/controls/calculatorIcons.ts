import AirVent from 'lucide-react-native/icons/air-vent';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Drill from 'lucide-react-native/icons/drill';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Layers2 from 'lucide-react-native/icons/layers-2';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Package from 'lucide-react-native/icons/package';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import SprayCan from 'lucide-react-native/icons/spray-can';
import SquareStack from 'lucide-react-native/icons/square-stack';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import Triangle from 'lucide-react-native/icons/triangle';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wind from 'lucide-react-native/icons/wind';
import type { CalculatorIconName } from '../../utils/calculators/calculator';
import type { IconGlyph } from './Icon';

export const CALCULATOR_ICONS: Record<CalculatorIconName, IconGlyph> = {
  wind: Wind,
  triangle: Triangle,
  'layers-2': Layers2,
  'columns-3': Columns3,
  'rows-3': Rows3,
  shield: Shield,
  'brick-wall': BrickWall,
  'panel-top': PanelTop,
  drill: Drill,
  warehouse: Warehouse,
  'spray-can': SprayCan,
  'square-stack': SquareStack,
  mountain: Mountain,
  sun: Sun,
  droplets: Droplets,
  fan: Fan,
  'air-vent': AirVent,
  cylinder: Cylinder,
  'volume-x': VolumeX,
  'paint-bucket': PaintBucket,
  layers: Layers,
  'map-pin': MapPin,
  thermometer: Thermometer,
  'piggy-bank': PiggyBank,
  scale: Scale,
  ruler: Ruler,
  trash: Trash,
  landmark: Landmark,
  hammer: Hammer,
  package: Package,
  percent: Percent,
  'file-text': FileText,
  'list-checks': ListChecks,
  'chart-column': ChartColumn,
};
