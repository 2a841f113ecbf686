// A browser pans and zooms by itself, so the gesture library stays out of its first bundle.
export { Fragment as GestureRoot } from 'react';
