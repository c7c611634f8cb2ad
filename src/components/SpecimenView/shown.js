// The color on screen goes straight to the texts that show it. What lies between them, the buttons
// included, renders again only when the ink changes.
import { createContext } from 'react';

/** `{ color, readout }`. */
export const ShownColor = createContext(null);

/** A ref to the same `color`, for a handler that needs it only at the moment of a tap. */
export const ShownColorRef = createContext(null);

/** `white` or `black`. */
export const Ink = createContext(null);
