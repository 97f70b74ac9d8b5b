import TakePhotoScreen from './TakePhotoScreen';

export default { TakePhoto: TakePhotoScreen };
