import { createContext } from 'react';

/** Holds `scrollToField(view)` inside a `FormScreen`, and null elsewhere. */
export const FormScrollContext = createContext(null);
