import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('preferences');

export const preferences = {
  getItem: key => storage.getItem(key),
  setItem: (key, text) => storage.setItem(key, text),
  removeItem: key => storage.removeItem(key),
};
