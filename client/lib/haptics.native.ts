import { impactAsync, selectionAsync } from 'expo-haptics';

export const haptics = {
  select: (): void => void selectionAsync(),
  submit: (): void => void impactAsync(),
};
