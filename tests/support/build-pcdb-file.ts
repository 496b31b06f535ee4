/** A fictitious line of the PCDB's boiler table, with its 61 fields. */
export function buildPcdbLine({
  productIndex = '000123',
  status = '0',
  brand = 'Testmake',
  modelName = 'Combi',
  qualifier = '30',
  boilerId = '47-999-01',
  years = '2015,2019',
  fuel = '1',
  mainType = '2',
  outputs = '24,24',
} = {}): string {
  const identity = `${productIndex},000001,${status},2020/Jan/01 09:00,Test Ltd,${brand},${modelName},${qualifier}`;
  return `${identity},${boilerId},${years},${fuel},2,1,${mainType},0,,,2,2,2,${outputs}${','.repeat(38)}`;
}

export function buildPcdbFile(rows: Parameters<typeof buildPcdbLine>[0][]): Buffer {
  return Buffer.from(['$001,1,2020,01,01', '$105,210,7', ...rows.map(buildPcdbLine), '$999'].join('\r\n'), 'latin1');
}
