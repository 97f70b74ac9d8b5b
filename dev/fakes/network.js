import { createObservableValue } from './observableValue';

export const createFakeNetwork = () => {
  const { get, set, subscribe } = createObservableValue(true);
  return { isOnline: get, setOnline: set, subscribe };
};
