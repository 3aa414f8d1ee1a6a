import { useState } from 'react';

type GrowingLimit = { limit: number; growIfFilled: (rowCount: number | undefined) => void; reset: () => void };

/** How many rows a long list reads. Each step reads from the top again, so it doubles: all of them cost twice the last. */
export function useGrowingLimit(firstLimit: number): GrowingLimit {
  const [limit, setLimit] = useState(firstLimit);

  return {
    limit,
    growIfFilled(rowCount) {
      if (rowCount === limit) setLimit(limit * 2);
    },
    reset: () => setLimit(firstLimit),
  };
}
