export { ExportMapsRow } from './ExportMapsRow';
export { ImportMapsAction } from './ImportMapsAction';
export { ShareMapAction } from './ShareMapAction';
