export { ExportMapsRow, ImportMapsRow } from './SettingsRows';
export { ShareMapAction } from './ShareMapAction';
