import { useContext } from 'react';

import { ReduceMotionContext } from '../context/ReduceMotionProvider';

export const useReduceMotion = () => useContext(ReduceMotionContext);
