import { richText, toQuantity, type RichText } from '../units/quantity';
import { FIXTURE_CLEARANCE_IN } from './flues';
import { HAZARD_TEXT, type Hazard } from './hazards';

export type SafetyTopicKey = Hazard | 'fixtures' | 'flues' | 'foam' | 'combustion' | 'gear' | 'attic' | 'lead';

export interface SafetyTopic {
  key: SafetyTopicKey;
  title: string;
  summary: RichText;
  /** True for the hazards that stop a calculation. */
  stopsWork?: boolean;
  explanation: RichText;
  instructions: RichText[];
  source: string;
}

const fixtureClearance = toQuantity(FIXTURE_CLEARANCE_IN, 'in');

/** docs/methods/codes.md gives the sources, and lists what is not verified. */
export const SAFETY_TOPICS: SafetyTopic[] = [
  {
    key: 'vermiculite',
    title: 'Vermiculite',
    summary: 'Stop work. Assume asbestos.',
    stopsWork: true,
    explanation: `${HAZARD_TEXT.vermiculite.recognition} ${HAZARD_TEXT.vermiculite.reason}`,
    instructions: [
      ...HAZARD_TEXT.vermiculite.instructions,
      'Keep children out. Take these steps without waiting for a test.',
    ],
    source: 'US EPA. Over 70% of US vermiculite from 1919 to 1990 came from one contaminated mine.',
  },
  {
    key: 'knobAndTube',
    title: 'Knob-and-tube wiring',
    summary: 'Stop work. Do not bury it.',
    stopsWork: true,
    explanation: `${HAZARD_TEXT.knobAndTube.recognition} ${HAZARD_TEXT.knobAndTube.reason}`,
    instructions: [
      ...HAZARD_TEXT.knobAndTube.instructions,
      'Some states may allow insulation once an electrician certifies the wiring. Confirm with your code office.',
    ],
    source: 'National Electrical Code 394.12(5).',
  },
  {
    key: 'fixtures',
    title: 'Recessed lights',
    summary: richText`Keep ${fixtureClearance} clear unless marked IC.`,
    explanation: 'IC means rated for insulation contact. Any other fixture overheats when it is buried.',
    instructions: [
      'Look for “IC” on the label inside the can. No mark means non-IC.',
      richText`Leave ${fixtureClearance} around a non-IC fixture, its wiring box and its ballast.`,
      'Build the enclosure taller than the insulation, and put nothing on top.',
    ],
    source: 'NREL Standard Work Specifications, and insulation makers’ instructions.',
  },
  {
    key: 'flues',
    title: 'Flues and chimneys',
    summary: 'Dam every one with sheet metal.',
    explanation: 'A hot flue needs open air around it. A dam holds the insulation back.',
    instructions: [
      richText`Fasten a 26-gauge metal dam that stands at least ${toQuantity(2, 'in')} above the insulation.`,
      'Seal the gap with metal and high-temperature caulk, never foam.',
      'Use the clearance below, or the one on the flue’s label if it is larger.',
    ],
    source:
      'IRC fuel gas chapter for the dam. The clearances are cautious defaults from makers’ and insurers’ guidance.',
  },
  {
    key: 'foam',
    title: 'Spray foam and foam board',
    summary: 'Clear the house, then cover the foam.',
    explanation: 'Curing spray foam gives off vapors that harm lungs and skin. Cured foam and foam board burn.',
    instructions: [
      'Everyone without protection leaves, pets included. DIY kits need the same care.',
      'Wear supplied air, or a full-face respirator with organic vapor and particulate cartridges.',
      'Follow the maker’s re-entry time: often 24 to 72 hours for two-part foam, and 8 to 24 for one-part.',
      richText`Separate foam from living space with ${toQuantity(0.5, 'fractionIn')} drywall or another thermal barrier.`,
    ],
    source: 'US EPA, which sets no safe re-entry time; OSHA; IRC R316.4.',
  },
  {
    key: 'combustion',
    title: 'Combustion safety',
    summary: 'A tighter house can pull fumes back in.',
    explanation: 'After air sealing, exhaust fans can draw carbon monoxide down the flue of a furnace or water heater.',
    instructions: [
      'Fix known venting faults before you seal.',
      'Afterward, have spillage, draft and carbon monoxide tested with the exhaust fans and dryer running.',
      'Fit a carbon monoxide alarm. If it sounds, get everyone outside and call 911.',
    ],
    source: 'Weatherization test procedures for vented appliances.',
  },
  {
    key: 'gear',
    title: 'Protective gear',
    summary: 'Cover your lungs, eyes and skin.',
    explanation: 'Fiberglass, mineral wool and cellulose all fill the air with dust and fibers.',
    instructions: [
      'Wear an N95 respirator or better.',
      'Wear goggles or safety glasses.',
      'Wear long sleeves, long pants, gloves and a cap.',
    ],
    source: 'Insulation makers’ installation guides.',
  },
  {
    key: 'attic',
    title: 'Working in an attic',
    summary: 'Heat, wiring and falls.',
    explanation: richText`An attic can pass ${toQuantity(130, 'degF')} in summer, and the ceiling will not carry your weight.`,
    instructions: [
      'Step only on joists, or on boards laid across them.',
      'Watch for live wires below and roofing nails above.',
      'Start early, never work alone, and drink a cup of water every 15 to 20 minutes.',
      'Confusion or fainting can be heat stroke. Call 911.',
      'For a crew, an attic may count as a confined space.',
    ],
    source: 'OSHA 29 CFR 1926 Subpart AA for confined spaces. The rest is general advice.',
  },
  {
    key: 'lead',
    title: 'Lead paint',
    summary: 'Take care in homes built before 1978.',
    explanation: 'Drilling or cutting old painted siding, plaster or trim can spread lead dust.',
    instructions: [
      'Assume lead unless the paint has been tested.',
      'Work lead-safe: contain the dust, and clean up with a HEPA vacuum and wet wipes.',
      'Keep children and anyone pregnant away from the work.',
    ],
    source: 'NREL Standard Work Specifications call for lead-safe practice. The steps are general advice.',
  },
];
