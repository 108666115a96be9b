import type { ReactElement } from 'react';
import { View } from 'react-native';

export const UnviewedDot = (): ReactElement => <View className="h-2 w-2 rounded-full bg-primary" />;
