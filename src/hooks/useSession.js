import { useSelector } from 'react-redux';

import { selectSession } from '../store/sessionSlice';

export const useSession = () => useSelector(selectSession);
