import AsyncStorage from '@react-native-async-storage/async-storage';

export function failNextStorageWrite(): void {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
}
