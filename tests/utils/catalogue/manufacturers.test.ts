import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';

test.each([
  ['glow worm', 'Glow-worm'],
  ['VOKÈRA', 'Vokera'],
  ['Worcester', 'Worcester Bosch'],
  ['Worcester, Bosch Group', 'Worcester Bosch'],
  ['Baxi Heating UK Ltd.', 'Baxi'],
  ['Caradon Ideal', 'Ideal'],
  ['Potterton Myson Heating', 'Potterton'],
  ['Vokera BY RIELLO', 'Vokera'],
  ['Sime Heating Products (UK)', 'Sime'],
  ['Johnson and Starley', 'Johnson & Starley'],
  ['British Gas/Scottish Gas', 'British Gas'],
])('normalises "%s" to "%s"', (name, expectedManufacturer) => {
  expect(normalizeManufacturer(name)).toBe(expectedManufacturer);
});

test('only trims an unknown make', () => {
  expect(normalizeManufacturer(' Testmake Heating ')).toBe('Testmake Heating');
});
