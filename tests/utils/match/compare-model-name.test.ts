import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { compareModelName } from '@/utils/match/compare-model-name';

/** The catalogue model is a natural gas combi by Testmake. */
function getRelation(readName, model) {
  return compareModelName(readName, buildBoilerModel({ model })).relation;
}

test.each([
  ['GREENSTAR 25 SI', 'Greenstar 25Si'],
  ['Testmake Greenstar 25Si wall hung condensing combination boiler', 'Greenstar 25Si'],
  ['Greenslar 25Si', 'Greenstar 25Si'],
  ['Combi Eco Elite 30', 'Eco Elite 30 Combi'],
  ['Logic Plus Combi 30', 'Logic+ Combi 30'],
  ['LOGICCOMBIESP124', 'Logic Combi ESP1 24'],
  ['DuotecCombi28HEA', 'Duo-tec Combi 28 HE A'],
  ['Eco Blue 24 Combi ErP', 'EcoBlue 24 Combi'],
  ['Vitodens100-WB1KC-30', 'Vitodens 100-W B1KC 30kW Combi'],
  ['ecoTEC plus 824 VUW GB 246/5-5 (H-GB) R6', 'ecoTEC plus 824'],
  ['GR8300iW 30 C NG', 'Greenstar 8000 Life 30kW Combi'],
  ['Greenstar 8000 Style GR8700iW 30 CB NG', 'Greenstar 8000 Style 30kW Combi (black)'],
])('%j is the SAME as %j', (readName, model) => {
  expect(getRelation(readName, model)).toBe('SAME');
});

test.each([
  ['Greenstar', 'Greenstar 25Si'],
  ['25 Si', 'Greenstar 25Si'],
  ['200 224 COMBI', '224 Combi'],
])('%j is a PARTIAL form of %j', (readName, model) => {
  expect(getRelation(readName, model)).toBe('PARTIAL');
});

test.each([
  ['Greenstar 30Si', 'Greenstar 25Si'],
  ['Greenstar 30CDi', 'Greenstar 30Si'],
  ['Greenstar 30i', 'Greenstar 30Si'],
  ['Logic+ Combi 30', 'Logic Combi 30'],
  ['LOGICMAXCOMBIC24', 'Logic Combi C24'],
  ['Logic System 30', 'Logic Combi 30'],
  ['Logic Combi C30P', 'Logic Combi C30'],
  ['Greenstar 25Si LPG', 'Greenstar 25Si'],
  ['ecoTEC pro 28 VUW 286/5-3 (P-GB)', 'ecoTEC pro 28'],
  ['ecoTEC VU 606/5-5', 'ecoTEC VU 806/5-5'],
  ['GR4700iW 30 C NG', 'Greenstar 8000 Life 30kW Combi'],
  ['Combi 105 HE', 'Combi 105e'],
  ['iC 24', 'i24C'],
])('%j is DIFFERENT from %j', (readName, model) => {
  expect(getRelation(readName, model)).toBe('DIFFERENT');
});
