import { createContext, useState, type ReactNode } from 'react';

type Inputs = Map<string, { focus: () => void } | null>;

/** A form's text inputs by field name, so that the keyboard's Next key can reach the next one. */
export const InputsContext = createContext<Inputs | undefined>(undefined);

export function FieldFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const [inputs] = useState<Inputs>(() => new Map());

  return <InputsContext value={inputs}>{children}</InputsContext>;
}
