import type { Tour } from './tour';
import { tourAge } from './tours/tour-age';
import { tourGasRate } from './tours/tour-gas-rate';
import { tourMeterScan } from './tours/tour-meter-scan';
import { tourScan } from './tours/tour-scan';
import { tourSearch } from './tours/tour-search';
import { tourSettings } from './tours/tour-settings';

export const TOURS: { name: string; runTour: Tour; cameraFileName?: string }[] = [
  { name: 'search', runTour: tourSearch },
  { name: 'scan', runTour: tourScan },
  { name: 'age', runTour: tourAge },
  { name: 'gas-rate', runTour: tourGasRate },
  { name: 'meter-scan', runTour: tourMeterScan, cameraFileName: 'meter-start.jpg' },
  { name: 'settings', runTour: tourSettings },
];
