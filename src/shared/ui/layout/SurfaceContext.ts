import { createContext } from 'react';

/** The background behind a field, from which the field picks a contrasting fill. */
export const SurfaceContext = createContext<'page' | 'card'>('page');
