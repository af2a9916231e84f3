import { createContext } from '../../../../test/support/calculate';
import { describeFields } from '../../forms/describeFields';
import { parseForm } from '../../forms/parseForm';
import { atticBatts } from '../envelope/atticBatts';
import { basementWalls } from '../envelope/basementWalls';
import { garageBonusRoom } from '../envelope/garageBonusRoom';
import { wallBatts } from '../envelope/wallBatts';
import { soundproofing } from '../materials/soundproofing';
import { vaporBarrier } from '../materials/vaporBarrier';

function isShown({ fields }, values, key) {
  const context = createContext();
  return describeFields(fields, { ...parseForm(fields, values, context), values, context }).some(
    ({ path }) => path === key,
  );
}

test.each([
  ['tapeRollFt', { boardType: 'xps' }, {}, wallBatts],
  ['stapleSpacingIn', {}, { facing: 'unfaced' }, wallBatts],
  ['screwsPerBox', {}, { hasDrywall: false }, basementWalls],
  ['screwsPerBox', { hasDrywall: true }, { hasFramedWall: false }, basementWalls],
  ['fastenersPerBox', { kneeWallIncluded: true }, {}, garageBonusRoom],
  ['levelingLbPerCuFt', { material: 'mineral-wool', ceilingFraming: '2x10' }, {}, garageBonusRoom],
  ['levelingLbPerCuFt', { existingType: 'cellulose', existingDepths: [{ depthIn: 3.5 }] }, {}, atticBatts],
  ['nailsPerStud', { assembly: 'staggered' }, {}, soundproofing],
  ['paintSqFtPerGallon', { retarder: 'retarder-paint' }, { retarder: 'polyethylene' }, vaporBarrier],
])('%s is shown for %j and hidden for %j', (key, shownValues, hiddenValues, calculator) => {
  expect([isShown(calculator, shownValues, key), isShown(calculator, hiddenValues, key)]).toEqual([true, false]);
});
