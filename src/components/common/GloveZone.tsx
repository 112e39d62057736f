// A phone's controls already forgive a finger that slides.
export { Fragment as GloveZone } from 'react';
