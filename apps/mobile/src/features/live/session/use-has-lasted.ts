import { useEffect, useState } from 'react';

/** Whether the value has stayed the same for this long. */
export function useHasLasted(value: unknown, ms: number): boolean {
  const [lasted, setLasted] = useState<{ value: unknown }>();

  useEffect(() => {
    const timer = setTimeout(() => setLasted({ value }), ms);
    return () => {
      clearTimeout(timer);
      setLasted(undefined);
    };
  }, [value, ms]);

  return lasted !== undefined && lasted.value === value;
}
