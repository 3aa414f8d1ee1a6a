import type { ReactNode } from 'react';
import { ChipTrack } from '../../ui/chip-track.tsx';

const LENGTHS = [5, 10, 15, 20, 30].map((value) => ({ value, label: `${value} min`, spokenLabel: `${value} minutes` }));

type Props = { lengthMin: number; onChoose: (lengthMin: number) => void };

export function LengthChips({ lengthMin, onChoose }: Props): ReactNode {
  return <ChipTrack choices={LENGTHS} chosen={lengthMin} onChoose={onChoose} />;
}
