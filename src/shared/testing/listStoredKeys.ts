import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStoredKeys(segment: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`/${segment}/`));
}
