import { FREE_MEMBER_LIMIT } from '@journal/domain/premium';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { Points } from '../../ui/points.tsx';

const BENEFITS = [
  { icon: UsersThreeIcon, title: 'Unlimited members', detail: `A free family has room for ${FREE_MEMBER_LIMIT}.` },
  { icon: ChartBarIcon, title: 'Advanced stats', detail: 'Time of day, streaks and comparisons.' },
  { icon: ImageIcon, title: 'Your photos on cards', detail: 'Any picture behind what you share.' },
  { icon: PlantIcon, title: 'Early access', detail: 'New features come to you first.' },
];

export function Benefits(): ReactNode {
  return <Points points={BENEFITS} />;
}
