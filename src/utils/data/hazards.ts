export const HAZARDS = ['vermiculite', 'knobAndTube'] as const;
export type Hazard = (typeof HAZARDS)[number];

export interface HazardText {
  question: string;
  stopTitle: string;
  reason: string;
  instructions: string[];
  recognition: string;
  unsureTitle: string;
  /** What the user ticks to lift the stop. */
  acknowledgement: string;
  /** Carried by the result, the saved calculation and every PDF once the stop is lifted. */
  clearanceStatement: string;
}

/** Sources: EPA guidance on vermiculite; NEC 394.12(5). */
export const HAZARD_TEXT: Record<Hazard, HazardText> = {
  vermiculite: {
    question: 'Vermiculite?',
    stopTitle: 'Stop. Leave vermiculite alone.',
    reason: 'It may contain asbestos. Moving it or blowing over it can put fibers in the air.',
    instructions: [
      'Stay out, and leave stored items there.',
      'Do not sweep, vacuum or cover it.',
      'Call a licensed asbestos contractor.',
    ],
    recognition:
      'Loose, pebble-like granules, gray-brown or silver-gold, in homes insulated before 1990. Look without touching it.',
    unsureTitle: 'Check for vermiculite before you start',
    acknowledgement: 'A licensed professional has removed or cleared the vermiculite.',
    clearanceStatement:
      'Vermiculite was reported here. The estimator confirmed that a licensed professional has removed or cleared it.',
  },
  knobAndTube: {
    question: 'Knob-and-tube wiring?',
    stopTitle: 'Stop. Do not bury this wiring.',
    reason:
      'Knob-and-tube wiring sheds heat into open air. Covering it is a fire risk, and the electrical code forbids it.',
    instructions: ['Do not touch or move the wires.', 'Add no insulation around them.', 'Call a licensed electrician.'],
    recognition:
      'Single cloth-covered wires, run apart on white porcelain knobs and through porcelain tubes in the joists. Common before 1950.',
    unsureTitle: 'Check for knob-and-tube wiring before you start',
    acknowledgement: 'A licensed professional has removed or cleared the knob-and-tube wiring.',
    clearanceStatement:
      'Knob-and-tube wiring was reported here. The estimator confirmed that a licensed professional has removed or cleared it.',
  },
};
