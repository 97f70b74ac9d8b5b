import FollowUpsScreen from './FollowUpsScreen';

export default { FollowUps: FollowUpsScreen };
