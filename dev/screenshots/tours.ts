import type { Tour } from './tour';
import { tourAge } from './tours/tour-age';
import { tourBackup } from './tours/tour-backup';
import { tourDocuments } from './tours/tour-documents';
import { tourGasRate } from './tours/tour-gas-rate';
import { tourGuides } from './tours/tour-guides';
import { tourJobs } from './tours/tour-jobs';
import { tourMeterScan } from './tours/tour-meter-scan';
import { tourSaveToJob } from './tours/tour-save-to-job';
import { tourScan } from './tours/tour-scan';
import { tourSearch } from './tours/tour-search';
import { tourSettings } from './tours/tour-settings';

export const TOURS: { name: string; runTour: Tour; cameraFileName?: string }[] = [
  { name: 'search', runTour: tourSearch },
  { name: 'scan', runTour: tourScan },
  { name: 'age', runTour: tourAge },
  { name: 'gas-rate', runTour: tourGasRate },
  { name: 'meter-scan', runTour: tourMeterScan, cameraFileName: 'meter-start.jpg' },
  { name: 'documents', runTour: tourDocuments },
  { name: 'guides', runTour: tourGuides },
  { name: 'jobs', runTour: tourJobs },
  { name: 'save-to-job', runTour: tourSaveToJob },
  { name: 'backup', runTour: tourBackup },
  { name: 'settings', runTour: tourSettings },
];
