// A browser makes room for its keyboard itself, so these are plain views and the library stays out of the download.
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardAvoidingView = View;
export const KeyboardAwareScrollView = ScrollView;
export const KeyboardStickyView = View;
export const KeyboardProvider = ({ children }: { children: ReactNode }) => children;
