import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Routes } from '@/contract/screens';

export type { Routes };

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export const useAppNavigation = (): StackNavigationProp<Routes> => useNavigation();
