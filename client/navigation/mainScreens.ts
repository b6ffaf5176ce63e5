export { FollowScreen } from '@/screens/FollowScreen';
export { PassengerFlow } from './PassengerFlow';
