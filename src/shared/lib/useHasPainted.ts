import { useEffect, useState } from 'react';

/** Returns false in a component's first frame, so that the frame does not wait for other work. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted;
}
