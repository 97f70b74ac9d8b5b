import { createObservableValue } from './observableValue';

export const createFakeAppState = () => {
  const { set, subscribe } = createObservableValue(true);
  return { setForeground: set, subscribe };
};
