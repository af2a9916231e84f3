export const FRAMING_THICKNESS_IN = 1.5;

export interface FramingMember {
  name: string;
  depthIn: number;
}

export const FRAMING_MEMBERS = {
  '2x4': { name: '2×4', depthIn: 3.5 },
  '2x6': { name: '2×6', depthIn: 5.5 },
  '2x8': { name: '2×8', depthIn: 7.25 },
  '2x10': { name: '2×10', depthIn: 9.25 },
  '2x12': { name: '2×12', depthIn: 11.25 },
  'i-9.5': { name: '9½ in I-joist', depthIn: 9.5 },
  'i-11.875': { name: '11⅞ in I-joist', depthIn: 11.875 },
  'i-14': { name: '14 in I-joist', depthIn: 14 },
  'i-16': { name: '16 in I-joist', depthIn: 16 },
} satisfies Record<string, FramingMember>;

export type FramingSize = keyof typeof FRAMING_MEMBERS;

export const LUMBER_SIZES: FramingSize[] = ['2x4', '2x6', '2x8', '2x10', '2x12'];
export const I_JOIST_SIZES: FramingSize[] = ['i-9.5', 'i-11.875', 'i-14', 'i-16'];
