export { MakerListScreen } from './screens/MakerListScreen';
export { MakerProfileScreen } from './screens/MakerProfileScreen';
