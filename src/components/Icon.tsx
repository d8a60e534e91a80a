import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { colors } from '../utils/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: whatever holds it carries the name. */
export const Icon = memo(
  ({ name, size = 22, color = colors.second }: Props) => (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  ),
);
