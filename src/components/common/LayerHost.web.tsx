export { Fragment as LayerHost } from 'react';
