import type { BarcodeType } from 'expo-camera';

export const BARCODE_TYPES: BarcodeType[] = ['qr', 'datamatrix', 'code128', 'code39', 'ean13', 'upc_a', 'itf14'];
