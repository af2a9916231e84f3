import { HAZARD_TEXT, HAZARDS, type Hazard } from '../data/hazards';
import type { Notice } from './estimate';

/** "cleared" is a yes whose hard stop the user has lifted with the acknowledgement. */
export const HAZARD_ANSWERS = ['no', 'unsure', 'yes', 'cleared'] as const;
export type HazardAnswer = (typeof HAZARD_ANSWERS)[number];
export type HazardAnswers = Partial<Record<Hazard, HazardAnswer>>;

/** Turns each implied hazard into a yes, unless it is cleared. */
export function addImpliedHazards(answers: HazardAnswers, impliedHazards: Hazard[]): HazardAnswers {
  const mergedAnswers = { ...answers };
  for (const hazard of impliedHazards) {
    mergedAnswers[hazard] = answers[hazard] === 'cleared' ? 'cleared' : 'yes';
  }
  return mergedAnswers;
}

/**
 * Returns the answers that a restored draft or a duplicate starts with. An all-clear never carries
 * over: "no" is asked again, and "cleared" returns to a hard stop.
 */
export function revokeClearances(answers: HazardAnswers): HazardAnswers {
  const remainingAnswers: HazardAnswers = {};
  for (const hazard of HAZARDS) {
    const answer = answers[hazard];
    if (answer !== undefined && answer !== 'no') {
      remainingAnswers[hazard] = answer === 'cleared' ? 'yes' : answer;
    }
  }
  return remainingAnswers;
}

export function getStoppingHazards(answers: HazardAnswers): Hazard[] {
  return HAZARDS.filter(hazard => answers[hazard] === 'yes');
}

export function getHazardNotices(answers: HazardAnswers): Notice[] {
  return HAZARDS.flatMap((hazard): Notice[] => {
    const text = HAZARD_TEXT[hazard];
    if (answers[hazard] === 'unsure') {
      return [{ tone: 'warning', title: text.unsureTitle, body: `${text.recognition} ${text.reason}` }];
    }
    return answers[hazard] === 'cleared'
      ? [{ tone: 'info', title: 'Hazard cleared', body: text.clearanceStatement }]
      : [];
  });
}

/** Returns an "unsure" for each hazard that has one in `answersList`. */
export function collectUnsureAnswers(answersList: HazardAnswers[]): HazardAnswers {
  const hazards = HAZARDS.filter(hazard => answersList.some(answers => answers[hazard] === 'unsure'));
  return Object.fromEntries(hazards.map(hazard => [hazard, 'unsure']));
}
