import PhotoScanScreen from './PhotoScanScreen';

export default { PhotoScan: PhotoScanScreen };
